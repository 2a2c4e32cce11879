import { joinPath } from '@rollbook/contract/links';
import type { Section } from '@rollbook/contract/sections';
import { SetupStep } from '@rollbook/contract/setup';
import { plansOf } from '#features/dues';
import { getBooks } from '#features/payments';
import { isOperator, type Member, type Reader, type Tx } from '#platform';
import { reachOfLinks } from './queries';

const SECTION_OF: Partial<Record<SetupStep, Section>> = {
  application: 'applications',
  share: 'applications',
  admit: 'applications',
  scan: 'cards',
};

export async function getProgress(ctx: Reader<Member>) {
  const [evidence, plans, books, ticked, canSendMail] = await Promise.all([
    readEvidence(ctx),
    plansOf(ctx),
    getBooks(ctx),
    ctx.db.selectFrom('setupSteps').select('step').execute(),
    ctx.mail.isSetUp(ctx),
  ]);
  const runServer = isOperator(ctx.actor);
  const seen = {
    ...evidence,
    // A form that someone has been admitted through needs no more design.
    application: evidence.application || evidence.admit,
    dues: plans.some(({ price }) => price !== null),
    payment: books.gateway ?? books.howToPay,
    mail: canSendMail,
  };
  return {
    joinUrl: ctx.settings.PUBLIC_URL + joinPath(ctx.community.slug),
    reach: reachOfLinks(ctx),
    steps: SetupStep.options
      .filter((step) => step !== 'mail' || runServer)
      .filter((step) => !ctx.community.sectionsOff.some((section) => section === SECTION_OF[step]))
      .map((step) => ({ step, done: Boolean(seen[step]) || ticked.some((row) => row.step === step) })),
  };
}

function readEvidence({ db, actor }: Reader<Member>) {
  const people = db.selectFrom('memberships').select('id');
  const applications = db.selectFrom('applications').select('id');
  return db
    .selectNoFrom((eb) => [
      eb.exists(db.selectFrom('imports').select('id').where('state', '=', 'applied')).as('import'),
      eb.exists(db.selectFrom('applicationForms').select('categoryId')).as('application'),
      eb.exists(applications).as('share'),
      eb.exists(applications.where('status', '=', 'approved')).as('admit'),
      eb.exists(db.selectFrom('scans').select('id').where('finding', '=', 'active')).as('scan'),
      eb
        .exists(people.where('role', 'in', ['staff', 'faculty']).where('id', '!=', actor.membership.id))
        .as('team'),
    ])
    .executeTakeFirstOrThrow();
}

export async function tickOff({ db }: Tx, { steps }: { steps: SetupStep[] }) {
  await db
    .insertInto('setupSteps')
    .values(steps.map((step) => ({ step })))
    .onConflict((existing) => existing.doNothing())
    .execute();
}
