import {z} from 'zod';
import {text} from '../text';

/** The input field of a paged list: the `next` of the page before. */
export const pageCursor = {cursor: text(200).optional()};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});
