import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isMine} from '../../models/reaction';
import {FAVOURITE_EMOJI, emojiHabitsOf} from '../../services/reactions/habits';
import {Sheet, useWorkspace} from '../generic';
import {ActionRows} from '../generic/ActionRows';
import {EmojiRow} from './EmojiRow';
import {closeSheet, showSheet, type Actions, type OpenSheet} from './sheets';
import {useReactions} from './useReactions';

export function QuickMenu(sheet: OpenSheet) {
  const {t} = useTranslation();
  const {chips, toggle} = useReactions(sheet);
  const {recent} = useStore(emojiHabitsOf(useWorkspace()).state);
  const actions: Actions = [
    {
      icon: 'smile',
      label: t('reactions.more'),
      onPress: () => showSheet({...sheet, view: 'picker'}),
    },
    chips.length > 0 && {
      icon: 'people',
      label: t('reactions.whoReacted'),
      onPress: () => showSheet({...sheet, view: 'reactors'}),
    },
    ...(sheet.actions ?? []),
  ];
  const row = (emojis: string[]) => (
    <EmojiRow
      cells={emojis.map(emoji => ({emoji}))}
      isChosen={emoji => isMine(chips, emoji)}
      onPick={emoji => {
        closeSheet();
        toggle(emoji);
      }}
    />
  );
  return (
    <Sheet title={t('reactions.title')} onClose={closeSheet}>
      {row(FAVOURITE_EMOJI)}
      {recent.length > 0 && row(recent)}
      <ActionRows
        actions={actions.filter(each => !!each)}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
