import {useEffect, useRef, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';
import {useStore} from 'zustand';
import type {MessageRow} from '../../../services/chat/rows';
import {showError, showToast} from '../../generic';
import type {ChatView} from './useConversation';

const MAX_SOUGHT_BACK = 2000;
const MEASURING_MS = 100;

/** Pages back to the message that is asked for. Returns the list's `onScrollToIndexFailed`. */
export function useSeeking(
  {controls: {focus, store}, rows, transcript, opened}: ChatView,
  list: RefObject<FlatList<MessageRow> | null>,
) {
  const {t} = useTranslation();
  const soughtId = useStore(focus, state => state.soughtId);
  const index = soughtId
    ? rows.findIndex(({message}) => message.id === soughtId)
    : -1;
  const loaded = transcript?.messages.length ?? 0;
  const mayGoBack = !!transcript?.more && loaded < MAX_SOUGHT_BACK;
  const isCurrent = !!opened;
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(retry.current), []);
  useEffect(() => {
    const finish = () => focus.setState({soughtId: undefined});
    if (index >= 0) {
      finish();
      list.current?.scrollToIndex({index, viewPosition: 0.5});
    } else if (soughtId && isCurrent && mayGoBack) {
      store.loadOlder().catch(error => {
        finish();
        showError(error);
      });
    } else if (soughtId && isCurrent) {
      finish();
      showToast(t('conversation.outOfReach'));
    }
  }, [soughtId, index, loaded, mayGoBack, isCurrent, focus, store, list, t]);

  // Rows differ in height, so the list is walked until that one is measured.
  return (failure: {index: number; averageItemLength: number}) => {
    list.current?.scrollToOffset({
      offset: failure.index * failure.averageItemLength,
      animated: false,
    });
    const id = rows[failure.index]?.message.id;
    clearTimeout(retry.current);
    retry.current = setTimeout(
      () => focus.setState({soughtId: id}),
      MEASURING_MS,
    );
  };
}
