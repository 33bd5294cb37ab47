import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {themedStyles, useTheme} from '../../stylesheets';
import {Icon} from './Icon';
import {TONES, type Tone} from './Pill';
import {Row} from './Stack';
import {Text} from './Text';

interface Props {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Spans the screen, as a banner below the header. */
  banner?: boolean;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function Notice(props: Props) {
  const {title, message, tone = 'info', banner, children} = props;
  const {icon = tone === 'danger' || tone === 'warning' ? 'warning' : 'info'} =
    props;
  const styles = useStyles();
  const {colors} = useTheme();
  const [ground, color] = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        banner ? styles.banner : styles.box,
        {backgroundColor: colors[ground]},
      ]}>
      <Row top>
        <Icon name={icon} size={19} color={color} />
        <View style={[styles.text, banner && styles.line]}>
          {!!title && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="small" style={styles.message}>
              {message}
            </Text>
          )}
        </View>
      </Row>
      {!!children && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles(({space, radius}) => ({
  box: {padding: space.md, borderRadius: radius},
  banner: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  text: {flex: 1},
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  message: {flexShrink: 1},
  actions: {justifyContent: 'flex-end'},
}));
