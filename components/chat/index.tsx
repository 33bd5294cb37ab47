import type {ScreenTable} from '../navigation/screenTable';
import {useInboxBadge} from './inbox/useInbox';

export type ChatParams = {
  Inbox: undefined;
  Rooms: undefined;
  SendDive: {diveId: string};
  Chat: {id: string; messageId?: string};
  ChatInfo: {id: string};
};

export const chatScreens: ScreenTable<ChatParams> = {
  Inbox: {
    path: 'inbox',
    screen: () => require('./inbox/InboxScreen').InboxScreen,
    useBadge: useInboxBadge,
  },
  SendDive: {
    path: 'inbox/send/:diveId',
    screen: () => require('./inbox/SendDiveScreen').SendDiveScreen,
  },
  Rooms: {
    path: 'rooms',
    screen: () => require('./inbox/RoomsScreen').RoomsScreen,
  },
  Chat: {
    path: 'chats/:id',
    screen: () => require('./conversation/ChatScreen').ChatScreen,
  },
  ChatInfo: {
    path: 'chats/:id/info',
    screen: () => require('./inbox/ChatInfoScreen').ChatInfoScreen,
  },
};
