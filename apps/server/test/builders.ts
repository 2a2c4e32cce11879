import { startSignIn } from '#features/accounts';
import { createCommunity } from '#features/communities';
import { createCategory, createChapter } from '#features/members';
import { signAccessToken } from '#platform';
import { addPerson, addUser } from '../dev/builders';
import { clientOf } from './client';

let made = 0;

/** Makes communities and people directly, so that a test spends its requests on what it is about. */
export function buildersFor(runtime, url) {
  /** Someone with an account and no membership. Their token stays fresh wherever the clock is moved. */
  async function user({ name = `Person ${++made}`, email = `person${++made}@example.org`, ...account } = {}) {
    const { userId, signInId } = await runtime
      .context()
      .transaction(async (tx) => startSignIn(tx, await addUser(tx, { name, email, ...account })));
    return clientOf(url, {
      name,
      email,
      userId,
      signInId,
      token: () => signAccessToken(runtime.context(), signInId),
    });
  }

  async function community(settings = {}) {
    const creating = (tx) =>
      createCommunity(tx, { name: `Guild ${++made}`, slug: `guild-${made}`, ...settings });
    return enter(await runtime.context().transaction(creating), 'Full Member');
  }

  /** Gives a community that exists a category and an owner, and the builders of its people. */
  async function enter(row, category = `Category of ${++made}`) {
    const context = () => runtime.context(undefined, row);
    const transaction = (work) => context().transaction(work);
    const { id: categoryId } = await transaction((tx) => createCategory(tx, { name: category }));

    /** Takes the columns of a membership, `duties` and `endsInDays`; and `account` for someone who has one already. */
    async function person({ account, name, email, emailProven = true, isOperator, ...details } = {}) {
      const holder = account ?? (await user({ name, email, emailProven, isOperator }));
      const id = await transaction((tx) =>
        addPerson(tx, { name: holder.name, email: holder.email, userId: holder.userId, ...details }),
      );
      return clientOf(url, { ...holder, id, slug: row.slug });
    }

    return {
      ...row,
      categoryId,
      context,
      transaction,
      person,
      visitor: clientOf(url, { slug: row.slug }),
      owner: await person({ duties: ['owner'] }),
      member: (details) => person({ categoryId, endsInDays: 200, ...details }),
      applicant: (details) => person({ stage: 'applicant', ...details }),
      faculty: (details) => person({ role: 'faculty', ...details }),
      staff: (...duties) => person({ duties }),
      /** A member with no account. Gives their id. */
      record: (details) =>
        transaction((tx) =>
          addPerson(tx, { name: `Person ${++made}`, categoryId, endsInDays: 200, ...details }),
        ),
      category: async (name = `Category ${++made}`) =>
        (await transaction((tx) => createCategory(tx, { name }))).id,
      chapter: async (name = `Chapter ${++made}`) =>
        (await transaction((tx) => createChapter(tx, { name }))).id,
    };
  }

  return { visitor: clientOf(url), user, community, enter };
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
