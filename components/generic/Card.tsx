import type {ComponentProps} from 'react';
import {themedStyles} from '../../stylesheets';
import {Stack} from './Stack';

export function Card({style, ...rest}: ComponentProps<typeof Stack>) {
  const styles = useStyles();
  return <Stack gap="sm" {...rest} style={[styles.card, style]} />;
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  card: {
    padding: space.md,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
}));
