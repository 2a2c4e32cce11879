import { z } from 'zod';
import type { Named } from './schemas';

const MAX_MENTIONS = 50;

/** A mention is stored by id, so that it follows a change of name and keeps none after an erasure. */
export const MENTION = /<@([0-9a-f-]{36})>/g;
export const mentionOf = (id: string) => `<@${id}>`;

export const mentionedIn = (text: string) =>
  text.includes('<@') ? [...new Set(text.match(MENTION))].map((mention) => mention.slice(2, -1)) : [];

/** The text as a person reads it. */
export const withNames = (text: string, people: Named[]) =>
  text.replace(MENTION, (_, id) => `@${people.find((person) => person.id === id)?.name ?? 'someone'}`);

/** Each mention counts as one character. */
export const textWithMentions = (max: number) =>
  z
    .string()
    .trim()
    .refine(
      (text) => (text.match(MENTION) ?? []).length <= MAX_MENTIONS,
      `Use at most ${MAX_MENTIONS} mentions.`,
    )
    .refine(
      (text) => text.replace(MENTION, '@').length <= max,
      `Use at most ${max.toLocaleString('en')} characters.`,
    )
    .describe(`At most ${max} characters. A mention is written <@membership id>.`);
