import {useEffect} from 'react';
import {useStore} from 'zustand';
import {reactionsOf} from '../../services/reactions';
import {showError, useWorkspace} from '../generic';
import {EmojiPicker} from './EmojiPicker';
import {QuickMenu} from './QuickMenu';
import {ReactorsSheet} from './ReactorsSheet';
import {closeSheet, reactionSheets} from './sheets';

const VIEWS = {menu: QuickMenu, picker: EmojiPicker, reactors: ReactorsSheet};

export function ReactionSheets() {
  const reactions = reactionsOf(useWorkspace());
  const {open} = useStore(reactionSheets);
  useEffect(() => reactions.onRefused(showError), [reactions]);
  useEffect(() => closeSheet, []);
  const Shown = open && VIEWS[open.view];
  return Shown ? <Shown {...open} /> : null;
}
