import { button, checkpoint, chooseFile, link, see } from '../support';
import { MEMBER, OFFICE, VOLUNTEER } from './cast';
import { acceptInvitation, confirm, navigate } from './steps';

const ROLL = `Member no,Name,E-mail,Level,Chapter,Joined,Paid until,Balance
0001,Ada King,ada@example.org,Chartered,North,2015-11-01,2031-10-31,
0002,Dora Keane,dora@example.org,Chartered,South,2018-11-01,2031-10-31,
0003,Cy Moss,cy@example.org,Chartered,North,2012-11-01,2031-10-31,40.00
0004,Eve Stone,n/a,Chartered,South,2020-03-01,2032-02-29,
0005,Finn Hale,finn@example.org,Chartered,North,2009-07-01,2029-06-30,`;

export async function importTheRoll(year) {
  await year.turnsTo('2031-01-07');
  const office = await year.opensTheApp(OFFICE);
  await link(office, 'Import your member list').click();
  await chooseFile(button(office, 'Choose a file'), { name: 'roll.csv', bytes: Buffer.from(ROLL) });
  await see(office, 'It adds 5 people');
  await button(office, 'Apply').click();
  await confirm(office, 'Apply');
  await button(office, 'Invite 3 active members').click();
  await confirm(office, 'Send invitations');
  await see(office, 'Invite: finished');
  await checkpoint(office, 'year-02-invited');
  await navigate(office, 'Home');

  const [member] = await Promise.all([MEMBER, VOLUNTEER].map((person) => acceptInvitation(year, person)));
  await see(member, '31 Oct 2031');
  await checkpoint(member, 'year-02-member');
  await link(member, 'Show my card').click();
  await see(member, '0001');
}
