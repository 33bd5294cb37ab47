import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {ChatView} from './useConversation';

/** Moves the read pointer while the newest message is really in front of the diver. */
export function useMarkingRead(
  {controls, transcript, opened}: ChatView,
  isAtEnd: boolean,
) {
  const isReading = useIsFocused() && isAtEnd && !!opened;
  const {presence} = controls.store;
  // The diver's own message can be ahead of the cursor, with unread ones still to come.
  const newest =
    transcript &&
    Math.min(transcript.messages[0]?.position ?? 0, transcript.seq);
  useEffect(() => {
    if (isReading && newest) {
      const mark = () =>
        AppState.currentState === 'active' && presence.markRead();
      mark();
      const listener = AppState.addEventListener('change', mark);
      return () => listener.remove();
    }
  }, [isReading, newest, presence]);
}
