import type {Feature} from '../context';
import {eraseMessages, renewOutlooks} from './erasure';
import {serveGroups} from './groups';
import {serveHistory} from './history';
import {serveInbox} from './inbox';
import {serveDirect} from './opening';
import {reseatStaff, servePageConversations} from './pages';
import {servePresence} from './presence';
import {serveRevisions} from './revise';
import {serveRooms} from './rooms';
import {serveSending} from './send';
import {messageTarget} from './target';

export const chatFeature: Feature = {
  serve(context, router) {
    serveInbox(context, router);
    serveDirect(context, router);
    servePageConversations(context, router);
    serveGroups(context, router);
    serveRooms(context, router);
    servePresence(context, router);
    serveSending(context, router);
    serveRevisions(context, router);
    serveHistory(context, router);
  },
  targets: {message: messageTarget},
  afterRelationChanged: renewOutlooks,
  afterPageStaffChanged: reseatStaff,
  beforeAccountDeleted: eraseMessages,
};
