import { FieldKind } from '@rollbook/contract/fields';
import { TARGET_NAMES } from '@rollbook/contract/imports';
import { designsCredits, readKinds } from '#features/credits';
import { plansOf } from '#features/dues';
import { fieldsOf, listCategories, listChapters } from '#features/members';
import { keepsTheBooks } from '#features/payments';
import { isOwner, type Member, type Reader } from '#platform';
import { KIND_WORDS } from './read/columns';

export type Surroundings = Awaited<ReturnType<typeof surroundingsOf>>;

/** What an import needs to know of the community, and of whoever runs it. */
export async function surroundingsOf(ctx: Reader, importer: Member) {
  const fields = await fieldsOf(ctx, 'record');
  const creditKinds = await readKinds(ctx);
  return {
    creditKinds,
    today: ctx.today,
    currency: ctx.community.currency,
    /** Only an owner decides on their own standing. */
    barredId: isOwner(importer) ? null : importer.membership.id,
    fields,
    categories: (await listCategories(ctx)).items,
    chapters: (await listChapters(ctx)).items,
    plans: await plansOf(ctx),
    choices: [
      ...Object.entries(TARGET_NAMES).map(([id, name]) => ({ id, name })),
      ...fields.map(({ id, label }) => ({ id: `field:${id}`, name: label })),
      ...(designsCredits(importer) ? creditKinds : []).map(({ id, name }) => ({
        id: `credits:${id}`,
        name: `${name} credits`,
      })),
      ...FieldKind.options.map((kind) => ({ id: `new:${kind}`, name: `A new ${KIND_WORDS[kind]} field` })),
    ].filter(({ id }) => id !== 'balance' || keepsTheBooks(importer)),
  };
}
