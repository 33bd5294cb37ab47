import {z} from 'zod';
import {diverSchema} from '../account';
import {emojiSchema} from '../emoji';
import {reactionEventSchema, reactionSummarySchema} from '../reaction';
import {reactableSchema} from '../target';
import {endpoint, serverEvent, socketRequest} from './contract';
import {pageCursor, pageOf} from './paging';

const change = {
  summary: 'Set or clear one reaction; safe to repeat',
  input: z.object({
    target: reactableSchema,
    emoji: emojiSchema,
    on: z.boolean(),
  }),
  output: reactionSummarySchema,
};
export type ReactionChange = z.infer<typeof change.input>;

export const addReaction = socketRequest({name: 'reaction:add', ...change});

export const setReaction = endpoint({
  method: 'PUT',
  path: '/reactions',
  ...change,
});

export const reactionNew = serverEvent('reaction:new', reactionEventSchema);

export const listReactors = endpoint({
  method: 'GET',
  path: '/reactions/:type/:id',
  summary: 'List who reacted, newest first',
  input: reactableSchema.extend({emoji: emojiSchema.optional(), ...pageCursor}),
  output: pageOf(z.object({diver: diverSchema, emoji: z.string()})),
});
