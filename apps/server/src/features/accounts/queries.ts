import { found, type Reader, type SignedIn } from '#platform';

export const findUserByEmail = ({ db }: Reader, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const ownAccount = async ({ db, actor }: Reader<SignedIn>) =>
  found(await db.selectFrom('users').selectAll().where('id', '=', actor.user.id).executeTakeFirst());

export const identitiesOf = ({ db }: Reader, userId: string) =>
  db.selectFrom('identities').selectAll().where('userId', '=', userId).orderBy('id').execute();

export const signInOptions = async (ctx: Reader) => ({
  canSendMail: await ctx.mail.isSetUp(ctx),
  providers: ctx.settings.identityProviders.map(({ id, name }) => ({ id, name })),
});
