import { valueInWords, type FieldValues } from '@rollbook/contract/fields';
import type { ImportSettings, Remark } from '@rollbook/contract/imports';
import { isRenewalOf } from '#features/dues';
import { FOR_LIFE, NO_DAY } from '#features/members';
import { fold } from '#platform';
import type { Person } from '../read/person';
import type { Known } from '../records';
import type { Surroundings } from '../surroundings';
import { termsToAdd } from './terms';

export const DETAILS = [
  'name',
  'email',
  'phone',
  'address',
  'number',
  'category',
  'chapter',
  'joinedOn',
  'stage',
  'suspended',
  'departure',
] as const;
export type Details = Pick<Known, (typeof DETAILS)[number]>;
export type Plan = ReturnType<typeof planFor>;

export const NOBODY: Known = {
  ...{ id: '', userId: null, role: 'member', erased: false, categoryId: null, chapterId: null },
  ...{ name: '', email: null, phone: null, address: null, number: null, category: null, chapter: null },
  ...{ stage: 'guest', suspended: false, departure: null, joinedOn: NO_DAY, expiresOn: NO_DAY },
  ...{
    terms: [],
    notes: [],
    optOuts: [],
    values: {},
    isBilled: false,
    hasCarriedBalance: false,
    hasCarriedCredits: false,
  },
};

/** Where the dates, the status word and the user's defaults put someone. It never takes anyone off the roll. */
function standingOf(
  person: Person,
  known: Known,
  settings: ImportSettings,
  { today, categories }: Surroundings,
) {
  const { status, openFrom } = person;
  const remarks: Remark[] = status === 'unknown' ? ['unknownStatus'] : [];
  const named =
    person.category ??
    known.category ??
    categories.find(({ name }) => fold(name) === fold(settings.category ?? ''))?.name ??
    (settings.category || undefined);
  let wanted = person.terms;

  const lastDay = wanted.at(-1)?.endsOn;
  if (lastDay) {
    if (['applicant', 'guest', lastDay < today ? 'active' : 'expired'].includes(status ?? ''))
      remarks.push('datesWin');
  } else if (known.stage !== 'admitted' && (status === 'active' || (!status && named && settings.expires))) {
    wanted = [{ startsOn: openFrom, endsOn: settings.expires || FOR_LIFE }];
  }
  if (status === 'active' && lastDay && openFrom && openFrom > lastDay)
    wanted = [...wanted, { startsOn: openFrom, endsOn: FOR_LIFE }];
  if (wanted.at(-1)?.endsOn === FOR_LIFE && lastDay !== FOR_LIFE) remarks.splice(0, Infinity, 'openTerm');

  const wasOnRoll =
    status === 'expired' ||
    (['suspended', 'resigned', 'died'].includes(status ?? '') && Boolean(person.joinedOn ?? person.number));
  const isAdmitted = known.stage === 'admitted' || wanted.length > 0 || wasOnRoll;
  if (!isAdmitted && !status && known === NOBODY) remarks.push('guest');

  const departure = status === 'died' ? status : (known.departure ?? (status === 'resigned' ? status : null));
  if (departure)
    wanted = known.departure
      ? []
      : wanted.map((term) => (term.endsOn > today ? { ...term, endsOn: today } : term));
  const category = named ?? ((categories.length === 1 && categories[0]?.name) || 'Member');
  const terms = termsToAdd(wanted, known.terms, { category, joinedOn: person.joinedOn, today });
  const details = {
    departure,
    stage: isAdmitted ? 'admitted' : status === 'applicant' ? status : known.stage,
    suspended: known.suspended || status === 'suspended',
    category: isAdmitted ? category : person.category,
    joinedOn: isAdmitted
      ? (person.joinedOn ?? (known.joinedOn || [terms[0]?.startsOn, terms[0] && today].sort()[0]))
      : undefined,
  } as const;
  return { details, terms, remarks };
}

/** What an import does to one person. The rehearsal shows this, and applying works it out again and does it. */
export function planFor(person: Person, known: Known, settings: ImportSettings, around: Surroundings) {
  const { terms, remarks, details: standing } = standingOf(person, known, settings, around);
  const { name = known.name || person.email, email, phone, address, number, chapter } = person;
  const wanted = Object.assign(standing, { name, email, phone, address, number, chapter });
  const details: Partial<Details> = {};
  for (const key of DETAILS)
    if (wanted[key] !== undefined && wanted[key] !== known[key])
      (details as Record<string, unknown>)[key] = wanted[key];

  const spell = (id: string, values: FieldValues = {}) => valueInWords({ id, kind: 'text' }, values, String);
  const values = Object.entries(person.values ?? {}).filter(
    ([id]) => spell(id, person.values) !== spell(id, known.values),
  );
  // An export puts all of someone's notes in one cell.
  const notes = (person.notes ?? []).filter(
    (note) => !`\n\n${known.notes.join('\n\n')}\n\n`.includes(`\n\n${note}\n\n`),
  );
  const optsOut = person.optedOut === true && !known.optOuts.includes('announcements');
  const credits = known.hasCarriedCredits ? [] : (person.credits ?? []);
  const balance = known.hasCarriedBalance ? 0 : Math.max(0, person.balance ?? 0);

  const expiresOn = [known.expiresOn, terms.at(-1)?.endsOn ?? NO_DAY].sort()[1] ?? NO_DAY;
  const plan =
    balance > 0
      ? around.plans.find(({ category }) => fold(category) === fold(wanted.category ?? ''))
      : undefined;
  const isRenewal =
    balance > 0 &&
    settings.balanceIsRenewal &&
    !wanted.departure &&
    !known.isBilled &&
    isRenewalOf(plan, expiresOn, balance, around.today);
  if (isRenewal) remarks.push('renewalBilled');
  if ((person.balance ?? 0) < 0) remarks.push('inCredit');
  if ((person.terms.at(-1)?.endsOn ?? FOR_LIFE) < known.expiresOn) remarks.push('keepsTerm');

  const isIdle =
    [Object.keys(details), terms, values, notes, credits].every(({ length }) => length === 0) &&
    !optsOut &&
    balance === 0;
  return {
    details,
    terms,
    expiresOn,
    values: Object.fromEntries(values),
    notes,
    optsOut,
    balance,
    credits,
    isRenewal,
    remarks,
    isIdle,
  };
}

/** An import must not do what its user could not do by hand. */
export function obstacleTo({ details, terms, isIdle }: Plan, known: Known, { barredId }: Surroundings) {
  if (isIdle) return undefined;
  if (known.erased) return 'This person has deleted their account, so their details are not brought back.';
  if (known.role !== 'member' && (details.suspended ?? details.departure))
    return `${known.name} is on the team. Change their status from their record.`;
  if (known.id === barredId && (terms.length > 0 || (details.stage ?? details.category)))
    return 'Only an owner can change their own membership.';
  return undefined;
}
