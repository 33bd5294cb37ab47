import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Text} from './Text';

interface Props {
  label: string;
  /** Nothing is shown for an unknown value. */
  value: ReactNode;
  /** Takes both columns of a `ValueGrid`. */
  wide?: boolean;
}

export function LabelValue({label, value, wide}: Props) {
  const styles = useStyles();
  if (
    value === undefined ||
    value === null ||
    value === '' ||
    value === false
  ) {
    return null;
  }
  return (
    <View style={wide ? styles.wide : styles.half}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
    </View>
  );
}

/** Lays out `LabelValue`s in two columns. */
export function ValueGrid({children}: {children: ReactNode}) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = themedStyles(({space}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md},
  half: {width: '50%', paddingRight: space.sm},
  wide: {width: '100%'},
}));
