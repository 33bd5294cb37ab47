import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isOneEmoji} from '../../models/emoji';
import {isMine} from '../../models/reaction';
import {
  loadEmoji,
  searchEmoji,
  type EmojiEntry,
} from '../../services/reactions/catalogue';
import {emojiHabitsOf} from '../../services/reactions/habits';
import {QueryView, SearchBox, Sheet, attempt, useWorkspace} from '../generic';
import {EmojiGrid} from './EmojiGrid';
import {EmojiRow} from './EmojiRow';
import {closeSheet, type Subject} from './sheets';
import {useReactions} from './useReactions';

const TONE_SAMPLES = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'];
const TONE_NAMES = [
  'none',
  'light',
  'mediumLight',
  'medium',
  'mediumDark',
  'dark',
] as const;

/** An emoji from the keyboard stands for itself, however new it is. */
const matching = (entries: EmojiEntry[], typed: string) =>
  isOneEmoji(typed)
    ? [{label: typed, group: 0, forms: [typed], words: ''}]
    : searchEmoji(entries, typed);

export function EmojiPicker(subject: Subject) {
  const {t, i18n} = useTranslation();
  const {chips, toggle} = useReactions(subject);
  const habits = emojiHabitsOf(useWorkspace());
  const {skinTone} = useStore(habits.state);
  const [text, setText] = useState('');
  const typed = text.trim();
  const catalogue = useQuery({
    queryKey: ['emoji', i18n.language],
    queryFn: () => loadEmoji(i18n.language),
    staleTime: 'static',
    persister: undefined,
  });
  return (
    <Sheet tall title={t('reactions.pickerTitle')} onClose={closeSheet}>
      <SearchBox
        label={t('reactions.search')}
        value={text}
        onChangeText={setText}
      />
      <QueryView query={catalogue}>
        {entries => (
          <EmojiGrid
            key={typed}
            entries={typed ? matching(entries, typed) : entries}
            isGrouped={!typed}
            skinTone={skinTone}
            isChosen={emoji => isMine(chips, emoji)}
            onPick={emoji => {
              closeSheet();
              toggle(emoji);
            }}
          />
        )}
      </QueryView>
      <EmojiRow
        cells={TONE_NAMES.map((name, i) => ({
          emoji: TONE_SAMPLES[i]!,
          label: t(`reactions.tones.${name}`),
        }))}
        isChosen={emoji => emoji === TONE_SAMPLES[skinTone]}
        onPick={emoji =>
          attempt(() => habits.setSkinTone(TONE_SAMPLES.indexOf(emoji)))
        }
      />
    </Sheet>
  );
}
