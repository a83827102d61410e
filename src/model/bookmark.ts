import {z} from 'zod';

export const bookmarkSchema = z.object({
  id: z.string(),
  kind: z.enum(['qa', 'supplication', 'book']),
  refId: z.string(),
  createdAt: z.number(),
  /** As it read when saved, to name an item that is not cached or is gone. */
  title: z.string(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkTarget = Pick<Bookmark, 'kind' | 'refId' | 'title'>;

export const bookmarkKey = ({kind, refId}: BookmarkTarget): string =>
  `${kind}:${refId}`;
