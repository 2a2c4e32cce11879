import { z } from 'zod';
import { operations } from './operation';
import { Created, Id, line, prose } from './schemas';

const CategoryInput = z.object({
  name: line(80),
  description: prose(500).default(''),
  forOrganizations: z.boolean().optional(),
});

export const categories = operations('categories', {
  create: {
    method: 'POST',
    path: '/c/:slug/categories',
    summary: 'Add a category of membership',
    input: CategoryInput,
    output: Created,
  },
  update: {
    method: 'PUT',
    path: '/c/:slug/categories/:id',
    summary: 'Rename or describe a category',
    input: CategoryInput,
  },
  remove: {
    method: 'DELETE',
    path: '/c/:slug/categories/:id',
    summary: 'Delete a category that no member, term or submitted application names',
  },
  merge: {
    method: 'POST',
    path: '/c/:slug/categories/:id/merge',
    summary:
      "Start a run that moves a category's members, terms and applications to another, and then deletes it",
    input: z.object({ intoId: Id }),
    output: Created,
  },
});
