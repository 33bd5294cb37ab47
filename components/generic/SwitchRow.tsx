import type {ComponentProps} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../../stylesheets';
import {ListRow} from './ListRow';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({value, onChange, disabled, ...row}: Props) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{true: colors.brand, false: colors.outline}}
          // react-native-web colours the thumb of a switch that is on apart.
          {...{thumbColor: colors.onMedia, activeThumbColor: colors.accent}}
        />
      }
    />
  );
}
