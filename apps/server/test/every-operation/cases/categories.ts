import { categories } from '@rollbook/contract/categories';

const allowed = ['owner', 'membership'];
const input = async ({ guild }) => ({
  id: await guild.category(),
  name: crypto.randomUUID(),
  intoId: guild.categoryId,
});

export const cases = Object.values(categories).map((operation) => ({ operation, allowed, input }));
