import { z } from 'zod';
import { operations } from './operation';
import { Created, Id, line, Named, pageOf } from './schemas';

const ChapterInput = z.object({ name: line(80) });

export const chapters = operations('chapters', {
  sizes: {
    method: 'GET',
    path: '/c/:slug/chapter-sizes',
    summary: 'Each chapter, with how many people are in it',
    output: pageOf(Named.extend({ people: z.number() })),
  },
  create: {
    method: 'POST',
    path: '/c/:slug/chapters',
    summary: 'Add a chapter',
    input: ChapterInput,
    output: Created,
  },
  rename: { method: 'PUT', path: '/c/:slug/chapters/:id', summary: 'Rename a chapter', input: ChapterInput },
  remove: {
    method: 'DELETE',
    path: '/c/:slug/chapters/:id',
    summary: 'Delete a chapter that no person or duty names',
  },
  merge: {
    method: 'POST',
    path: '/c/:slug/chapters/:id/merge',
    summary: "Start a run that moves a chapter's people to another, or to none, and then deletes it",
    input: z.object({ intoId: Id.nullable() }),
    output: Created,
  },
});
