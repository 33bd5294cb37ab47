import {z} from 'zod';
import {emailSchema} from './account';
import {rule} from './problem';
import {requiredText, text} from './text';

export const PAGE_KINDS = ['club', 'business'] as const;
export type PageKind = (typeof PAGE_KINDS)[number];

/** Both roles post and message as the page; only the owner controls it. */
export const pageRoleSchema = z.enum(['owner', 'manager']);
export type PageRole = z.infer<typeof pageRoleSchema>;

/** How a page is shown as an author, a sender or a row. */
export const pageSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  kind: z.enum(PAGE_KINDS),
});
export type PageSummary = z.infer<typeof pageSummarySchema>;

const PHONE = /^\+?[\d\s()./-]*\d[\d\s()./-]*$/;
const WEB_ADDRESS = /^https?:\/\/[^\s/@:]+\.[^\s/@:]+(:\d+)?([/?#]\S*)?$/i;

const withScheme = (address: string) =>
  address === '' || /^https?:\/\//i.test(address)
    ? address
    : `https://${address}`;

/** A detail that may be left empty, and is then stored as null. */
const detail = (schema: z.ZodType<string, string>) =>
  schema.nullish().transform(value => value || null);

const emptyOr = (isValid: (value: string) => boolean) => (value: string) =>
  value === '' || isValid(value);

export const MAX_PAGE_DESCRIPTION = 2000;

/** Without the position, which a form holds as text. */
export const pageDetailsSchema = z.object({
  name: requiredText(80),
  kind: z.enum(PAGE_KINDS),
  description: text(MAX_PAGE_DESCRIPTION).default(''),
  phone: detail(
    text(40).refine(
      emptyOr(value => PHONE.test(value)),
      rule('notAPhone', 'must be a phone number'),
    ),
  ),
  email: detail(
    text(254).refine(
      emptyOr(value => emailSchema.safeParse(value).success),
      rule('notAnEmail', 'must be an e-mail address'),
    ),
  ),
  website: detail(
    text(300)
      .overwrite(withScheme)
      .refine(
        emptyOr(value => WEB_ADDRESS.test(value)),
        rule('notAWebsite', 'must be a web address'),
      ),
  ),
  address: detail(text(200)),
});

export const HALF_A_POSITION = rule(
  'halfAPosition',
  'needs both latitude and longitude',
  'lng',
);
export const hasWholePosition = (page: {
  lat?: number | null;
  lng?: number | null;
}) => (typeof page.lat === 'number') === (typeof page.lng === 'number');
