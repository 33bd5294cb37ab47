import {HOUR, MINUTE} from '../../models/time';
import {rateLimit} from '../limits';

/** Sends, edits and deletions together. */
export const WRITES = rateLimit('message', 60, MINUTE);
export const APPROACHES = rateLimit('first message', 30, HOUR);
export const OPENINGS = rateLimit('conversation opening', 300, HOUR);
export const GROUP_CHANGES = rateLimit('group change', 60, HOUR);
export const SEARCHES = rateLimit('message search', 120, MINUTE);
export const TYPING = rateLimit('typing', 60, MINUTE);
