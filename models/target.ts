import {z} from 'zod';

export const REACTABLE_TYPES = ['message', 'comment', 'dive', 'post'] as const;
export const TARGET_TYPES = [
  ...REACTABLE_TYPES,
  'diver',
  'page',
  'site',
] as const;

/** Anything that can be reported, or that a notification can be about. */
export const targetSchema = z.object({
  type: z.enum(TARGET_TYPES),
  id: z.uuid(),
});
export type Target = z.infer<typeof targetSchema>;
export type TargetType = Target['type'];

export const reactableSchema = targetSchema.extend({
  type: z.enum(REACTABLE_TYPES),
});
export type ReactableTarget = z.infer<typeof reactableSchema>;
export type ReactableType = ReactableTarget['type'];

export const targetKey = ({type, id}: Target) => `${type}:${id}`;
