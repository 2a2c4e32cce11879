import type { Reader } from '#platform';

export const findUserByEmail = ({ db }: Reader, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const signInOptions = async (ctx: Reader) => ({ canSendMail: await ctx.mail.isSetUp(ctx) });
