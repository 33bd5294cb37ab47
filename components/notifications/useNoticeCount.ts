import {useQuery} from '@tanstack/react-query';
import {countUnreadNotifications} from '../../models/api/notifications';
import {endpointQuery} from '../../services/queries';
import {useOffers} from '../buddies/useOffers';
import {useWorkspace} from '../generic';

export const useUnreadNotifications = () =>
  useQuery(endpointQuery(useWorkspace().api, countUnreadNotifications, {})).data
    ?.count ?? 0;

/** What the Inbox's badge counts besides messages. */
export const useNoticeCount = () =>
  useUnreadNotifications() + useOffers().length;
