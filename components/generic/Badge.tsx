import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Text} from './Text';

/** An unread count; nothing at zero. */
export function Badge({count}: {count: number}) {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="caption" color="onDanger" style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: 10,
    backgroundColor: colors.danger,
  },
  count: {fontWeight: '700'},
}));
