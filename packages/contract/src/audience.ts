import { z } from 'zod';
import { Id } from './schemas';

/** Who something is for. An empty list asks nothing; with both filled, a person must be in each. */
export const Audience = z.object({ chapterIds: z.array(Id).max(500), categoryIds: z.array(Id).max(500) });
export type Audience = z.infer<typeof Audience>;

export const EVERYONE: Audience = { chapterIds: [], categoryIds: [] };

export interface Placed {
  chapterId: string | null;
  categoryId: string | null;
}

const allows = (ids: string[], id: string | null) => ids.length === 0 || (id !== null && ids.includes(id));

export const isInAudience = ({ chapterIds, categoryIds }: Audience, person: Placed) =>
  allows(chapterIds, person.chapterId) && allows(categoryIds, person.categoryId);
