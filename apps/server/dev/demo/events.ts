import { addToDay } from '@rollbook/contract/calendar';
import { Request } from '@rollbook/contract/events';
import { EventPlan } from '@rollbook/contract/organizing';
import type { z } from 'zod';
import { readKinds } from '#features/credits';
import { later } from '#platform';
import { registerGuest } from '../../src/features/events/commands/guests';
import { register } from '../../src/features/events/commands/register';
import { admit } from '../../src/features/events/door/commands';
import { addAttendee } from '../../src/features/events/office/by-hand';
import { createEvent, publishEvent } from '../../src/features/events/office/save-event';
import type { Runtime } from '../../src/platform/runtime';
import type { Demo } from './roll';
import { visitsTo } from './visit';

const NO_GUEST = { name: '', email: '' };

export async function seedEvents({ ctx, categories, chapters, people, crowd }: Demo, runtime: Runtime) {
  const visit = visitsTo(ctx, runtime);
  const [office, member] = [await visit(people.staff.userId, 0), await visit(people.member.userId, 0)];
  const kinds = await readKinds(ctx);
  const giving = (...hours: number[]) =>
    kinds.flatMap(({ id }, at) => (hours[at] ? { kindId: id, hours: hours[at] } : []));
  const on = (days: number, time: string) => `${addToDay(ctx.today, { days })}T${time}`;

  const publish = (plan: z.input<typeof EventPlan>, invited: string[], by = office) =>
    by.transaction(async (tx) => {
      const { id } = await createEvent(tx, EventPlan.parse(plan));
      await publishEvent(tx, { id });
      for (const membershipId of invited)
        await addAttendee(tx, { id, membershipId, as: 'free', ...NO_GUEST });
      return id;
    });
  const join = (id: string) => member.transaction((tx) => register(tx, { id, ...Request.parse({}) }));

  const lastMonth = await visit(people.staff.userId, 30);
  const thatHour = `${lastMonth.now.slice(0, 13)}:00:00.000Z`;
  const past = await publish(
    {
      title: 'Lessons from three failures',
      location: 'Institute House, London',
      startsAt: thatHour,
      endsAt: later(thatHour, { hours: 2 }),
      credits: giving(1, 1),
    },
    crowd.slice(0, 10),
    lastMonth,
  );
  await lastMonth.transaction(async (tx) => {
    for (const membershipId of [people.member.id, ...crowd.slice(0, 8)])
      await admit(tx, { id: past, membershipId, ...NO_GUEST });
  });

  const soon = later(`${ctx.now.slice(0, 13)}:00:00.000Z`, { hours: 4 });
  const lecture = {
    title: 'Timber at height',
    description: 'What eighteen storeys of glulam taught its engineers about fire, sway and damp.',
    location: 'Institute House, London',
    startsAt: soon,
    endsAt: later(soon, { hours: 2 }),
    capacity: 80,
    credits: giving(1.5),
  };
  await join(await publish(lecture, crowd.slice(0, 24)));

  const siteVisit = {
    title: 'Site visit: the tidal barrier',
    description: 'Inside a gate while it is drained. Bring boots; hard hats are lent.',
    location: 'South bank gatehouse',
    startsAt: on(12, '10:00'),
    endsAt: on(12, '13:00'),
    chapterId: chapters.london,
    capacity: 8,
  };
  await join(await publish(siteVisit, crowd.slice(10, 20)));

  const briefing = {
    title: 'Briefing: the revised code of conduct',
    isOnline: true,
    joinUrl: 'https://meet.example.org/conduct',
    startsAt: on(20, '12:30'),
    endsAt: on(20, '13:30'),
    credits: giving(0, 1),
  };
  await publish(briefing, []);

  const id = await publish(
    {
      title: 'Annual Conference',
      description: 'A day on keeping old structures in use, with lunch and the President’s address.',
      location: 'The Corn Exchange, Leeds',
      startsAt: on(45, '09:00'),
      endsAt: on(45, '17:30'),
      earlyUntil: on(14, '23:59'),
      refundUntil: on(38, '23:59'),
      isPublic: true,
      capacity: 240,
      tickets: [
        { id: 'member', name: 'Member', price: 18_000, earlyPrice: 14_000 },
        { id: 'fellow', name: 'Fellow', price: 12_000, categoryIds: [categories.fellow] },
        { id: 'guest', name: 'Non-member', price: 26_000, forGuests: true },
      ],
      codes: [{ code: 'FIRSTTIME', percent: 25, uses: 20 }],
      questions: [
        { id: 'diet', label: 'Dietary needs' },
        { id: 'access', label: 'Access needs' },
      ],
      credits: giving(6, 1),
    },
    crowd.slice(0, 6),
  );
  await office.transaction((tx) =>
    addAttendee(tx, { id, as: 'speaker', name: 'Ingrid Solheim', email: 'solheim@example.org' }),
  );
  const guest = {
    id,
    name: 'Owen Pryce',
    email: 'pryce@example.org',
    code: '',
    answers: { diet: 'No gluten' },
  };
  await ctx.transaction((tx) => registerGuest(tx, guest));
}
