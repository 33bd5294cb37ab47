import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Icon, Tappable, Text, useFormat} from '../generic';
import {openReactionMenu, showSheet, type Subject} from './sheets';
import {useReactions} from './useReactions';

interface Props extends Subject {
  /** Adds a button for reacting, where there is nothing to long-press. */
  canAdd?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ReactionChips({target, summary, canAdd, style}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {chips, toggle} = useReactions({target, summary});
  if (!chips.length && !canAdd) {
    return null;
  }
  const showReactors = () => showSheet({view: 'reactors', target, summary});
  return (
    <View style={[styles.row, style]}>
      {chips.map(({emoji, count, mine}) => (
        <Tappable
          key={emoji}
          aria-label={t(mine ? 'reactions.ownChip' : 'reactions.chip', {
            emoji,
            count,
          })}
          accessibilityActions={[
            {name: 'longpress', label: t('reactions.whoReacted')},
          ]}
          onAccessibilityAction={showReactors}
          onPress={() => toggle(emoji)}
          onLongPress={showReactors}
          style={styles.target}>
          <View style={[styles.chip, mine && styles.own]}>
            <Text>{emoji}</Text>
            <Text
              variant={mine ? 'label' : 'small'}
              color={mine ? 'accent' : 'muted'}>
              {format.number(count)}
            </Text>
          </View>
        </Tappable>
      ))}
      {canAdd && (
        <Tappable
          aria-label={t('reactions.add')}
          onPress={() => openReactionMenu({target, summary})}
          style={styles.target}>
          <View style={styles.chip}>
            <Icon name="smile" size={20} color="muted" />
            <Icon name="add" size={12} color="muted" />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xs,
  },
  target: {minWidth: touch, minHeight: touch, justifyContent: 'center'},
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  own: {backgroundColor: colors.tint, borderColor: colors.accent},
}));
