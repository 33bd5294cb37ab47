import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme, type Theme} from '../../stylesheets';

interface Props extends ViewProps {
  gap?: keyof Theme['space'];
  /** Adds the page's margin all round. */
  padded?: boolean;
  /** Takes the room that its parent has left. */
  grow?: boolean;
}

/** Children one below the other, evenly spaced. */
export function Stack({gap = 'md', padded, grow, style, ...rest}: Props) {
  const {space} = useTheme();
  return (
    <View
      {...rest}
      style={[
        {gap: space[gap]},
        padded && {padding: space.lg},
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** Children side by side, centred on their line unless `top` is set. */
export function Row(props: Props & {wrap?: boolean; top?: boolean}) {
  const {wrap, top, style, ...rest} = props;
  return (
    <Stack
      gap="sm"
      {...rest}
      style={[styles.row, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  top: {alignItems: 'flex-start'},
});
