import {z} from 'zod';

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
