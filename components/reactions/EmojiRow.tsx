import {View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Tappable, Text} from '../generic';

export const EMOJI_PER_ROW = 7;
export const EMOJI_ROW_HEIGHT = 50;

interface Props {
  cells: {emoji: string; label?: string}[];
  isChosen(emoji: string): boolean;
  onPick(emoji: string): void;
}

export function EmojiRow({cells, isChosen, onPick}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {cells.map(({emoji, label = emoji}) => (
        <Tappable
          key={emoji}
          aria-label={label}
          aria-selected={isChosen(emoji)}
          onPress={() => onPick(emoji)}
          style={[styles.cell, isChosen(emoji) && styles.chosen]}>
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  row: {
    height: EMOJI_ROW_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
  },
  cell: {
    width: `${100 / EMOJI_PER_ROW}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
  },
  chosen: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  emoji: {fontSize: 28, lineHeight: 36},
}));
