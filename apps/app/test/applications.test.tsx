import { ANSWERS, CHARTERED_FORM } from '../../server/dev/demo/application-forms';
import { designCategory, ownApplication } from '../../server/test/applying';
import { choose, chooseDate, device, drawPdf, field, fill, launch, press, see, server } from './support';

test('an applicant fills in the form across a restart, uploads a document and submits', async () => {
  const guild = await server.community({ slug: 'guild' });
  await designCategory(guild, CHARTERED_FORM, 'Chartered');
  const ada = (await server.user({ name: 'Ada King' })).in(guild);
  await launch('/c/guild/application', ada);
  await fill({ Phone: '+44 20 7946 0000' });
  await press('Continue');

  await choose('Chartered');
  await fill({ Employer: ANSWERS.employer, 'Years in practice': '6' });
  await chooseDate('Date of graduation', ANSWERS.graduated, () => see('Your draft is saved.'));
  await choose('Design');
  await choose('No');
  await see('Your draft is saved.');

  await launch('/');
  await press('Continue');
  await see('Step 2 of 4');
  expect((await field('Employer')).props.value).toBe(ANSWERS.employer);
  await press('Continue');

  const degree = { name: 'תואר "שני".pdf', bytes: drawPdf('Master of Engineering') };
  device.nextFile = { ...degree, bytes: Buffer.concat([degree.bytes], 11 * 1024 * 1024) };
  await press('Choose a file: Degree certificate');
  await see('File too large (max 10 MB)');
  device.nextFile = degree;
  await press('Choose a file: Degree certificate');
  await see(degree.name);
  await press('Continue');
  await choose('I make this declaration');
  await press('Submit application');
  await see('Waiting for staff');

  expect(await ownApplication(ada)).toMatchObject({
    status: 'submitted',
    answers: { years: 6, graduated: ANSWERS.graduated, work: ['Design'], insured: false },
    documents: [{ file: { name: degree.name, sizeBytes: degree.bytes.length } }, { file: null }],
  });
});
