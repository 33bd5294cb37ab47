import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {INBOX_PAGE, MAX_INBOX, getInbox} from '../../../models/api/chat';
import {enterRoom} from '../../../services/inbox';
import {endpointQuery} from '../../../services/queries';
import {attempt, useWorkspace} from '../../generic';
import {useAppNavigation} from '../../navigation/routes';
import {useNoticeCount} from '../../notifications/useNoticeCount';

export function useInbox() {
  const [limit, setLimit] = useState(INBOX_PAGE);
  const query = useQuery({
    ...endpointQuery(useWorkspace().api, getInbox, {limit}),
    placeholderData: keepPreviousData,
  });
  return {
    query,
    conversations: query.data?.items ?? [],
    loadMore() {
      if (query.data?.more && !query.isFetching) {
        setLimit(Math.min(2 * limit, MAX_INBOX));
      }
    },
  };
}

/** Counts conversations rather than messages, so a busy room adds only one. */
export const useInboxBadge = () =>
  useNoticeCount() +
  useInbox().conversations.filter(({unread, muted}) => unread > 0 && !muted)
    .length;

/** Joins a room, if need be, and opens it. */
export function useOpenRoom() {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  return (key: string) =>
    attempt(async () => {
      const {id} = await enterRoom(workspace, key);
      navigation.push('Chat', {id});
    });
}
