import {Text as NativeText, type TextProps} from 'react-native';
import {
  themedStyles,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../stylesheets';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({variant = 'body', color, center, style, ...rest}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isHeading = variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      {...rest}
      style={[
        styles[variant],
        {color: colors[color ?? (isHeading ? 'accent' : 'text')]},
        center && styles.center,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(({type}) => ({
  ...type,
  center: {textAlign: 'center'},
}));
