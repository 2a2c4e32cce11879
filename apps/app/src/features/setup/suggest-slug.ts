const LONGEST_IN_FULL = 24;

/** A community's short name for links: its words, or their initials where those would be long. */
export function suggestSlug(name: string): string {
  const words: string[] =
    name
      .normalize('NFKD')
      .replace(/[\p{M}'’]/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  const telling = words.filter((word) => !['the', 'of', 'for', 'and'].includes(word));
  const inFull = words.join('-');
  if (inFull.length > LONGEST_IN_FULL && telling.length > 2)
    return telling
      .map((word) => word[0])
      .join('')
      .slice(0, LONGEST_IN_FULL);
  return inFull.slice(0, 40).replace(/-$/, '');
}
