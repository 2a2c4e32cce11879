import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { addToDay } from '@rollbook/contract/calendar';
import { DUTY_HOLDERS } from './personas';
import { tidyUp } from './tidy';

/**
 * Each file in `cases/` covers one feature, and exports:
 * - `cases`: `{ operation, allowed, input?, damages? }` for each operation. `allowed` names the personas who succeed.
 *   `input(world, caller)` makes fresh, valid arguments. `damages` asks for a world that no other case shares.
 * - `seed(world)`, optional: puts the feature's data into a new world, with `world.secret` for what must not leak.
 * - `grow(world, rows)`, optional: adds that many rows to each of the feature's lists.
 */
const files = await Promise.all(
  readdirSync(new URL('cases', import.meta.url)).map((file) => import(`./cases/${parse(file).name}.ts`)),
);
export const cases = files.flatMap((file) => file.cases);

export async function grow(world, rows) {
  for (const file of files) await file.grow?.(world, rows);
}

let marks = 0;

/** A new community, or an `existing` one, with one of every kind of person. */
export async function castWorld(server, existing) {
  await tidyUp();
  const secrets = [{ text: '$argon2', seenBy: [] }];
  /** A unique word that only these personas may ever be shown. `erased`: it goes with `member`'s account. */
  const secret = (label, seenBy, { erased = false } = {}) => {
    const text = `${label}${++marks}zq`;
    secrets.push({ text, seenBy, erased });
    return text;
  };

  const [guild, rival] = await Promise.all([
    existing ? server.enter(existing) : server.community(),
    server.community(),
  ]);
  const yesterday = addToDay(guild.context().today, { days: -1 });
  const chapterId = await guild.chapter();
  const ofRecord = (label) => secret(label, ['member', 'owner', 'membership'], { erased: true });
  const making = {
    ...Object.fromEntries(DUTY_HOLDERS.map((duty) => [duty, guild.staff(duty)])),
    owner: guild.owner,
    officer: guild.staff(...DUTY_HOLDERS.map((duty) => ({ duty, chapterId }))),
    retired: guild.staff({ duty: 'owner', endsOn: yesterday }),
    faculty: guild.faculty(),
    member: guild.member({
      email: `${ofRecord('email')}@example.org`,
      phone: ofRecord('phone'),
      address: ofRecord('address'),
    }),
    colleague: guild.member(),
    inGrace: guild.member({ endsInDays: -5 }),
    expired: guild.member({ endsInDays: -100 }),
    suspended: guild.member({ suspended: true }),
    suspendedOwner: guild.person({ duties: ['owner'], suspended: true }),
    applicant: guild.applicant(),
    guest: guild.person(),
    newcomer: server.user(),
    operator: server.user({ isOperator: true }),
    outsider: rival.owner,
    visitor: guild.visitor,
  };
  const personas = Object.fromEntries(
    await Promise.all(Object.entries(making).map(async ([name, person]) => [name, (await person).in(guild)])),
  );
  await rival.record({ name: secret('rival', ['outsider']) });

  return { ...personas, server, guild, rival, officersChapterId: chapterId, secret, secrets };
}

/** The same, with every feature's data. */
export async function buildWorld(server, existing) {
  const world = await castWorld(server, existing);
  for (const file of files) await file.seed?.(world);
  return world;
}

export async function inputFor({ input }, world, persona) {
  await tidyUp();
  return (await input?.(world, world[persona])) ?? {};
}
