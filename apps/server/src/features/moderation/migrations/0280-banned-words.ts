import { migration } from '#platform';

export default migration('0280-banned-words', async (schema) => {
  await schema.communityTable('bannedWords', { words: 'text' }, { key: [] });
});
