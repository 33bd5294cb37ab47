import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Mark} from '../../assets/Mark';
import {themedStyles, useTheme} from '../../stylesheets';
import {Stack, Tappable, Text} from '../generic';
import {KEYBOARD_BEHAVIOR} from '../generic/Screen';

interface Props {
  title?: string;
  children: ReactNode;
  /** Ways out, on the blue below the form. */
  links?: ({label: string; onPress(): void} | false)[];
}

/** The frame of the screens before the logbook: a form centred on the blue. */
export function Welcome({title, children, links = []}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, space} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const insets = {paddingTop: top + space.xl, paddingBottom: bottom + space.lg};
  return (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, insets]}>
        <Mark size={64} color={colors.onBrand} />
        <Text variant="heading" color="onBrand" center>
          {t('common.appName')}
        </Text>
        <Text color="onBrand" center>
          {t('account.tagline')}
        </Text>
        <Stack padded gap="lg" style={styles.form}>
          {!!title && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
          {children}
        </Stack>
        <View>
          {links.map(
            link =>
              link && (
                <Tappable
                  key={link.label}
                  onPress={link.onPress}
                  style={styles.link}>
                  <Text variant="strong" color="onBrand" center>
                    {link.label}
                  </Text>
                </Tappable>
              ),
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  page: {flex: 1, backgroundColor: colors.brand},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  form: {
    width: '100%',
    maxWidth: 400,
    marginTop: space.lg,
    borderRadius: radius,
    backgroundColor: colors.page,
  },
  link: {minHeight: touch, justifyContent: 'center'},
}));
