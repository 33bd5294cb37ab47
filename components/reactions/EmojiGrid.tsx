import {useMemo, useRef, useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView} from 'react-native';
import type {EmojiEntry} from '../../services/reactions/catalogue';
import {hairline, themedStyles} from '../../stylesheets';
import {Chip, EmptyState} from '../generic';
import {EMOJI_PER_ROW, EMOJI_ROW_HEIGHT, EmojiRow} from './EmojiRow';

/** Unicode's group numbers, with the animals brought forward for divers. */
const GROUPS = [
  [0, 'smileys'],
  [3, 'animals'],
  [1, 'people'],
  [6, 'activities'],
  [5, 'travel'],
  [4, 'food'],
  [7, 'objects'],
  [8, 'symbols'],
  [9, 'flags'],
] as const;

interface Props extends Omit<ComponentProps<typeof EmojiRow>, 'cells'> {
  entries: EmojiEntry[];
  isGrouped: boolean;
  skinTone: number;
}

const inRows = (entries: EmojiEntry[]) =>
  Array.from({length: Math.ceil(entries.length / EMOJI_PER_ROW)}, (_, row) =>
    entries.slice(row * EMOJI_PER_ROW, (row + 1) * EMOJI_PER_ROW),
  );

export function EmojiGrid({entries, isGrouped, skinTone, ...row}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const list = useRef<FlatList<EmojiEntry[]>>(null);
  const [shownGroup, setShownGroup] = useState<number | undefined>(0);
  const rows = useMemo(
    () =>
      isGrouped
        ? GROUPS.flatMap(([id]) =>
            inRows(entries.filter(({group}) => group === id)),
          )
        : inRows(entries),
    [entries, isGrouped],
  );
  const jumpTo = (id: number) =>
    list.current?.scrollToIndex({
      index: rows.findIndex(([first]) => first?.group === id),
      animated: false,
    });
  return (
    <>
      {isGrouped && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.groups}
          contentContainerStyle={styles.line}>
          {GROUPS.map(([id, name]) => (
            <Chip
              key={id}
              label={t(`reactions.groups.${name}`)}
              selected={id === shownGroup}
              onPress={() => jumpTo(id)}
            />
          ))}
        </ScrollView>
      )}
      <FlatList
        ref={list}
        data={rows}
        style={styles.grid}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        initialNumToRender={12}
        getItemLayout={(_, index) => ({
          index,
          length: EMOJI_ROW_HEIGHT,
          offset: index * EMOJI_ROW_HEIGHT,
        })}
        scrollEventThrottle={100}
        onScroll={({nativeEvent: {contentOffset}}) =>
          setShownGroup(
            rows[Math.round(contentOffset.y / EMOJI_ROW_HEIGHT)]?.[0]?.group,
          )
        }
        renderItem={({item}) => (
          <EmojiRow
            {...row}
            cells={item.map(({label, forms}) => ({
              label,
              emoji: forms[skinTone] ?? forms[0]!,
            }))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('reactions.noMatch')}
            message={t('reactions.noMatchHint')}
          />
        }
      />
    </>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  groups: {flexGrow: 0, flexShrink: 0},
  line: {gap: space.sm, paddingHorizontal: space.lg},
  grid: {
    flex: 1,
    marginBottom: space.xs,
    borderBottomWidth: hairline,
    borderColor: colors.divider,
  },
}));
