import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of two to four short options. */
export function Segmented<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({value, label}) => {
        const checked = value === props.value;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={checked}
            onPress={() => props.onChange(value)}
            style={[styles.option, checked && styles.checked]}>
            <Text variant="label" color={checked ? 'onBrand' : 'muted'} center>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius,
  },
  checked: {backgroundColor: colors.brand},
}));
