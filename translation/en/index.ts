import {account} from './account';
import {buddies} from './buddies';
import {certifications} from './certifications';
import {chat} from './chat';
import {comments} from './comments';
import {common} from './common';
import {conversation} from './conversation';
import {feed} from './feed';
import {gear} from './gear';
import {logbook} from './logbook';
import {media} from './media';
import {notifications} from './notifications';
import {pages} from './pages';
import {people} from './people';
import {reactions} from './reactions';
import {sites} from './sites';
import {transfer} from './transfer';

const features = {
  common,
  account,
  logbook,
  transfer,
  chat,
  conversation,
  people,
  reactions,
  notifications,
  buddies,
  comments,
  sites,
  pages,
  feed,
  media,
  gear,
  certifications,
};

export const en = {
  ...features,
  /** Every feature's sentences for refusal and rule codes, in one map. */
  problems: {
    ...account.problems,
    ...logbook.problems,
    ...transfer.problems,
    ...chat.problems,
    ...people.problems,
    ...reactions.problems,
    ...notifications.problems,
    ...buddies.problems,
    ...comments.problems,
    ...sites.problems,
    ...pages.problems,
    ...feed.problems,
    ...media.problems,
    ...gear.problems,
    ...certifications.problems,
    ...common.problems,
  },
};
