import { button, checkpoint, field, fill, link, see } from '../support';
import { MEMBER, NEWCOMER, OFFICE, VOLUNTEER } from './cast';
import { checkOut, confirm, navigate, openInHub, tick, weakenSignal } from './steps';

const TITLE = 'Annual conference';

async function plan(office) {
  await openInHub(office, 'Event planning');
  await link(office, 'New event').click();
  await fill(office, { Title: TITLE });
  await checkpoint(office, 'year-06-plan');
  await link(office, 'Set up credits').click();
  await button(office, 'Add a kind').click();
  await fill(office, { Name: 'CPD' });
  await confirm(office, 'Add');
  await button(office, 'Back').click();
  await fill(office, {
    'CPD (hours)': '6',
    Starts: '2031-06-20T10:00',
    Ends: '2031-06-20T17:00',
    Venue: 'Institute House',
    Seats: '80',
    'Price (GBP)': '45',
  });
  await button(office, 'Save as a draft').click();
  await button(office, 'Publish').click();
  await see(office, '0 of 80');

  await openInHub(office, 'Team');
  await button(office, 'Add from the roll').click();
  await office.getByRole('button', { name: VOLUNTEER.name }).click();
  await tick(office, 'Door');
  await confirm(office, 'Add to the team');

  await openInHub(office, 'Communications');
  await button(office, 'New announcement').click();
  await fill(office, { Subject: 'Book for the conference' });
  await confirm(office, 'Start writing');
  await fill(office, { Message: 'We meet on 20 June. Seats are £45.' });
  await button(office, 'Preview and send').click();
  await confirm(office, /^Send to \d people/);
}

async function keepTheDoor(door) {
  await see(door, 'Today’s work');
  await checkpoint(door, 'year-06-door-home');
  await link(door, `Open the door: ${TITLE}`).click();
  const result = door.getByRole('status', { name: 'Result' });
  await see(result, 'Checked in');
  await see(result, MEMBER.name);
  await field(door, 'Search by name').fill('ben');
  await door.getByRole('button', { name: NEWCOMER.name }).click();
  await button(result, 'Admit as a walk-in').click();
  await see(door, '2 of 2 in');
  await checkpoint(door, 'year-06-walk-in');
}

export async function holdTheConference(year) {
  await year.turnsTo('2031-06-02');
  await plan(await year.opensTheApp(OFFICE));

  const member = await year.followsMail(MEMBER, /Book for the conference/);
  await see(member, 'We meet on 20 June.');
  await navigate(member, 'Home');
  await link(member, TITLE).click();
  await button(member, 'Register').click();
  await confirm(member, 'Register');
  await button(member, 'Pay by card').click();
  await checkOut(member, '£45.00');
  await link(member, 'Open the event').click();
  await year.holdUp(await member.getByRole('img', { name: 'QR code of this ticket' }).screenshot());

  await year.turnsTo('2031-06-20', '09:30');
  const door = await year.opensTheApp(VOLUNTEER);
  const regainSignal = await weakenSignal(door);
  await keepTheDoor(door);
  await regainSignal();

  await year.turnsTo('2031-06-20', '18:00');
  await year.followsMail(MEMBER, /Declare your hours/);
  await fill(member, { 'CPD (hours)': '5.5' });
  await button(member, 'Declare my hours').click();
  await see(member, '5.5 hours of CPD');
}
