import {useEffect} from 'react';
import {useStore} from 'zustand';
import {draftsOf} from '../../services/drafts';
import {attempt, useWorkspace} from '../generic';

export function useDraft(key: string) {
  const drafts = draftsOf(useWorkspace());
  useEffect(() => attempt(() => drafts.load(key)), [drafts, key]);
  const text = useStore(drafts.state, all => all[key] ?? '');
  return [text, (next: string) => drafts.set(key, next)] as const;
}
