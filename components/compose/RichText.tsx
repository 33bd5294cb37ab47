import {useMemo, type ComponentProps} from 'react';
import {Linking, Text as NativeText} from 'react-native';
import {parseRichText} from '../../models/richText';
import {themedStyles} from '../../stylesheets';
import {Text, attempt} from '../generic';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {text: string};

/** What a diver wrote, with its web links tappable and its mentions marked. */
export function RichText({text, style, ...rest}: Props) {
  const styles = useStyles();
  const parts = useMemo(() => parseRichText(text), [text]);
  return (
    <Text {...rest} style={[styles.text, style]}>
      {parts.map((part, index) => {
        switch (part.kind) {
          case 'link':
            return (
              <NativeText
                key={index}
                role="link"
                style={styles.link}
                onPress={() => attempt(() => Linking.openURL(part.url))}>
                {part.text}
              </NativeText>
            );
          case 'mention':
            return (
              <NativeText key={index} style={styles.mention}>
                {part.text}
              </NativeText>
            );
          case 'plain':
            return part.text;
        }
      })}
    </Text>
  );
}

const useStyles = themedStyles(({colors}) => ({
  text: {flexShrink: 1},
  link: {color: colors.accent, textDecorationLine: 'underline'},
  mention: {color: colors.accent, fontWeight: '600'},
}));
