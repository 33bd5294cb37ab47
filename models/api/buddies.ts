import {z} from 'zod';
import {diverSchema, emailSchema} from '../account';
import {requiredText} from '../text';
import {instantSchema} from '../time';
import {endpoint, nothing} from './contract';

export const MAX_BUDDIES = 500;
export const MAX_GROUPS = 100;

const byId = z.object({id: z.uuid()});
export const linkIdsSchema = z.array(z.uuid()).max(MAX_BUDDIES);
export const groupNameSchema = requiredText(60);

/** An entry of the buddy list: a diver, or else an invited address. */
export const buddyLinkSchema = byId.extend({
  status: z.enum(['invited', 'active']),
  diver: diverSchema.nullable(),
  inviteEmail: z.string().nullable(),
  invitedAt: instantSchema.nullable(),
  isDefault: z.boolean(),
});
export type BuddyLink = z.infer<typeof buddyLinkSchema>;

export const buddyGroupSchema = byId.extend({
  name: groupNameSchema,
  memberLinkIds: linkIdsSchema,
});
export type BuddyGroup = z.infer<typeof buddyGroupSchema>;

export const listBuddies = endpoint({
  method: 'GET',
  path: '/buddies',
  summary: 'List buddies, invitations and groups',
  input: nothing,
  output: z.object({
    links: z.array(buddyLinkSchema),
    groups: z.array(buddyGroupSchema),
  }),
});

export const addBuddy = endpoint({
  method: 'POST',
  path: '/buddies',
  summary: 'Put a diver on the buddy list; safe to repeat',
  input: z.object({handle: requiredText(31)}),
  output: byId,
});

export const setDefaultBuddy = endpoint({
  method: 'PATCH',
  path: '/buddies/:id',
  summary: 'Choose whether a buddy is filled in on every new dive',
  input: byId.extend({isDefault: z.boolean()}),
  output: nothing,
});

export const removeBuddy = endpoint({
  method: 'DELETE',
  path: '/buddies/:id',
  summary: 'Take a buddy or an invitation off the list; past dives keep them',
  input: byId,
  output: nothing,
});

export const inviteBuddy = endpoint({
  method: 'POST',
  path: '/invitations',
  summary: 'Mail an invitation; the reply is the same for every address',
  input: z.object({email: emailSchema}),
  output: byId,
});

export const acceptInvitations = endpoint({
  method: 'POST',
  path: '/invitations/accept',
  summary: 'Take up the invitations to an address that was already confirmed',
  input: z.object({token: requiredText(1000)}),
  output: nothing,
});

export const saveBuddyGroup = endpoint({
  method: 'PUT',
  path: '/buddy-groups/:id',
  summary: 'Create a group, or set its name and members',
  input: buddyGroupSchema,
  output: nothing,
});

export const deleteBuddyGroup = endpoint({
  method: 'DELETE',
  path: '/buddy-groups/:id',
  summary: 'Delete a group; its members stay buddies',
  input: byId,
  output: nothing,
});
