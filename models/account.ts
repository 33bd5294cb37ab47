import {z} from 'zod';
import {rule} from './problem';
import {requiredText, text} from './text';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const passwordSchema = z.string().min(8).max(200);

export const handleSchema = text(30)
  .toLowerCase()
  .min(3)
  .refine(
    handle => /^[a-z0-9_]*$/.test(handle),
    rule('handleCharacters', 'may hold only letters, digits and underscores'),
  );

/** What any signed-in diver may know of another. */
export const diverSchema = z.object({
  id: z.uuid(),
  handle: z.string(),
  displayName: z.string(),
  avatarMediaId: z.uuid().nullable(),
});
export type Diver = z.infer<typeof diverSchema>;

/** The signed-in diver's own account. `profile` is null until it is created. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  profile: diverSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const profileInputSchema = z.object({
  handle: handleSchema,
  displayName: requiredText(60),
});
