import { CHARTERED_FORM, ANSWERS } from '../apps/server/dev/demo/application-forms';
import {
  designCategory,
  draftApplication,
  ownApplication,
  sendApplication,
} from '../apps/server/test/applying';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPdf,
  drawPortrait,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  test,
} from './support';

const degree = { name: 'degree.pdf', bytes: drawPdf('University of Northgate', 'Master of Engineering') };
const upload = (page, label, file) => chooseFile(button(page, `Choose a file: ${label}`), file);

async function decide(page, decision, note = {}) {
  await button(page, decision).click();
  await fill(dialog(page), note);
  await checkpoint(page, `decision-${decision.split(' ')[0]}`);
  await button(dialog(page), decision).dblclick();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('check 2: a draft left at step 2 resumes there with its answers', async ({ server, guild, open }) => {
  await designCategory(guild, CHARTERED_FORM, 'Chartered');
  const ada = await server.user({ name: 'Ada King' });
  const page = await open('/c/guild', ada);
  await see(page, 'Join Guild of Surveyors');
  await checkpoint(page, 'invitation');
  await link(page, 'Apply').click();
  await fill(page, { Phone: '+44 20 7946 0000' });
  await checkpoint(page, 'step-details');
  await button(page, 'Continue').click();

  await field(page, 'Chartered').click();
  await fill(page, { Employer: 'Northgate', 'Years in practice': 'six', 'Date of graduation': '2019-07-12' });
  await button(page, 'Continue').click();
  await see(page, 'Enter a number, such as 12 or 2.5.');
  await checkpoint(page, 'step-category');
  await fill(page, { 'Years in practice': '6' });
  await field(page, 'Design').click();
  await field(page, 'No').click();
  await see(page, 'Your draft is saved.');
  const reopened = await page.context().newPage();
  await page.close();

  await reopened.goto('/');
  await link(reopened, 'Continue').click();
  for (const device of [reopened, await open('/c/guild/application', ada)]) {
    await see(device, 'Step 2 of 4');
    await expect(field(device, 'Employer')).toHaveValue('Northgate');
    await expect(field(device, 'Years in practice')).toHaveValue('6');
    await expect(field(device, 'Date of graduation')).toHaveValue('2019-07-12');
    for (const choice of ['Chartered', 'Design', 'No']) await expect(field(device, choice)).toBeChecked();
  }

  await fill(reopened, { Employer: 'Southgate' });
  await button(reopened, 'Previous step').click();
  await expect(field(reopened, 'Phone')).toHaveValue('+44 20 7946 0000');
  await button(reopened, 'Continue').click();
  await expect(field(reopened, 'Employer')).toHaveValue('Southgate');
});

test('check 3: an 11 MB PDF is refused and nothing is saved', async ({ guild, open }) => {
  const ada = await guild.applicant();
  await draftApplication(ada, await designCategory(guild, CHARTERED_FORM), { answers: ANSWERS });
  const page = await open('/c/guild/application', ada);
  for (const [bytes, message] of [
    [Buffer.from('Plain text'), 'Choose a PDF, JPG or PNG file.'],
    [Buffer.alloc(0), 'This file is empty.'],
    [degree.bytes.subarray(0, 300), 'This PDF is damaged or incomplete.'],
    [Buffer.concat([degree.bytes], 11 * 1024 * 1024), 'File too large (max 10 MB)'],
  ]) {
    await upload(page, 'Degree certificate', { ...degree, bytes });
    await see(page, message);
  }
  await button(page, 'Continue').click();
  await see(page, 'Still to upload: Degree certificate');
  await checkpoint(page, 'upload-refused');
  expect(await guild.context().db.selectFrom('files').selectAll().execute()).toEqual([]);
});

test('check 4: staff and then faculty approve, and Home reads Approved', async ({ guild, open }) => {
  const ada = await guild.applicant({ name: 'Ada King' });
  await draftApplication(ada, await designCategory(guild, CHARTERED_FORM, 'Chartered'), { answers: ANSWERS });
  const office = await open('/c/guild/admin/applications?waiting=true', await guild.staff('membership'));
  const faculty = await open('/c/guild', await guild.faculty());
  await see(office, 'Nothing is waiting for you');

  const page = await open('/c/guild', ada);
  await link(page, 'Continue').click();
  await upload(page, 'Degree certificate', degree);
  await upload(page, 'Proof of identity', { name: 'passport.jpg', bytes: await drawPortrait() });
  await see(page, 'degree.pdf');
  await see(page, 'passport.jpg');
  await checkpoint(page, 'step-documents');
  await button(page, 'Continue').click();
  await button(page, 'Submit application').click();
  await see(page, 'Tick this to submit your application.');
  await field(page, 'I make this declaration').click();
  await checkpoint(page, 'step-declaration');
  await button(page, 'Submit application').dblclick();
  await see(page, 'Waiting for staff');
  await checkpoint(page, 'timeline');
  await button(page, 'Back').click();
  await see(page, /^Submitted$/);

  await link(office, 'Ada King').click();
  const sheet = office.getByRole('img', { name: 'Page 1 of degree.pdf' });
  const inkInTitle = (canvas) =>
    new Uint32Array(
      canvas.getContext('2d').getImageData(...[0.12, 0.17, 0.4, 0.04].map((share) => share * canvas.width))
        .data.buffer,
    ).filter((pixel) => pixel > 0xff000000 && pixel < 0xff808080).length;
  await expect.poll(() => sheet.evaluate(inkInTitle)).toBeGreaterThan(50);
  await expect(office.getByRole('img', { name: 'Proof of identity' })).toHaveJSProperty('naturalWidth', 480);
  await see(page, /^In review$/);
  await checkpoint(office, 'review');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    button(office, 'Download degree.pdf').click(),
  ]);
  expect(download.suggestedFilename()).toBe('degree.pdf');
  await checkpoint(office, 'review-documents');
  await decide(office, 'Approve', { Note: 'Rang the registrar.' });
  await see(office, 'Waiting for faculty');
  await expect(button(office, 'Approve')).toHaveCount(0);

  await see(faculty, 'Waiting for your decision');
  await checkpoint(faculty, 'home-waiting');
  await link(faculty, 'Ada King').click();
  await expect(button(faculty, 'Approve')).toBeInViewport();
  await see(faculty, 'Rang the registrar.');
  await notSee(page, /^(Approved|Active)$/);
  await decide(faculty, 'Approve');
  await see(page, /^Approved$/);
  await see(page, /^Active$/);
  await checkpoint(page, 'home-approved');
  await see(office, 'Professional review: approved');
  await faculty.goBack();
  await expect(faculty.getByRole('heading', { name: 'Home' })).toBeVisible();
  await notSee(faculty, 'Waiting for your decision');
  await link(page, 'View application').click();
  await see(page, 'What you sent');
  await see(page, 'Show my card');
});

test('staff work the queue: they ask for more, then reject, and the applicant starts again', async ({
  server,
  guild,
  open,
}) => {
  server.clock.advance({ days: -8 });
  await draftApplication(await guild.applicant({ name: 'Slow Starter' }), guild.categoryId);
  server.clock.advance({ days: 8 });
  const ada = await guild.applicant({ name: 'Ada King' });
  await sendApplication(ada, guild.categoryId, { answers: { background: 'Engines' } });
  const page = await open('/c/guild', ada);

  const office = await open('/c/guild/admin/applications', guild.owner);
  await see(office, 'Ada King');
  await checkpoint(office, 'queue');
  await office.getByRole('tab', { name: 'Incomplete' }).click();
  await notSee(office, 'Ada King');
  await see(office, 'Slow Starter');
  await office.getByRole('tab', { name: 'All' }).click();
  await field(office, 'Step').selectOption('1');
  await field(office, 'Status').selectOption('Draft');
  await see(office, 'No application matches');
  await field(office, 'Status').selectOption('Submitted');
  await link(office, 'Ada King').click();
  await button(office, 'Add a note').click();
  await fill(office, { Note: 'Known to the treasurer.' });
  await button(office, 'Save note').click();
  await decide(office, 'Request information', { 'What do you need?': 'Please send your degree.' });

  await link(page, 'Reply').click();
  await see(page, 'Please send your degree.');
  await fill(page, { Message: 'Here it is.' });
  await upload(page, 'Further document 1', degree);
  await button(page, 'Edit answers').click();
  await fill(page, { 'Your work and qualifications': 'Engines and looms' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkpoint(page, 'reply');
  await button(page, 'Send reply').click();
  for (const words of ['Here it is.', 'Engines and looms', 'degree.pdf', 'Known to the treasurer.'])
    await see(office, words);

  await decide(office, 'Reject', { Reason: 'The degree is not accredited.' });
  await see(page, 'The degree is not accredited.');
  await checkpoint(page, 'rejected');
  await button(page, 'Apply again').click();
  await expect(field(page, 'Your work and qualifications')).toHaveValue('Engines and looms');
  expect((await ownApplication(ada)).status).toBe('draft');
});

test('staff design a category, and delete one only while it is unused', async ({ guild, open }) => {
  await guild.member();
  const page = await open('/c/guild/admin/categories', guild.owner);
  async function save() {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await button(page, 'New category').click();
  await fill(page, { Name: 'full member' });
  await button(page, 'Add category').click();
  await see(page, 'There is already a category called Full Member.');
  await fill(page, { Name: 'Felow' });
  await button(page, 'Add category').click();
  await button(page, 'Edit').click();
  await fill(page, { Name: 'Fellow', Description: 'For senior surveyors.' });
  await save();

  await page.getByRole('button', { name: 'Change the plan' }).click();
  await field(page, 'Fixed').click();
  await field(page, 'Roll late joiners over').click();
  await field(page, 'Late from: month').selectOption('September');
  await fill(page, { 'For someone who joins on': '2027-08-31' });
  await see(page, '1 Jan 2027 to 31 Dec 2027');
  await fill(page, { 'For someone who joins on': '2027-09-01' });
  await see(page, '1 Jan 2027 to 31 Dec 2028');
  await see(page, '1 Jan 2029 to 31 Dec 2029');
  await checkpoint(page, 'term');
  await save();
  await page.getByRole('button', { name: 'Change the plan' }).click();
  await field(page, 'Roll late joiners over').click();
  await save();
  await notSee(page, 'rolls over');

  await button(page, 'Add a question').click();
  await field(page, 'Kind of answer').selectOption('One choice');
  await fill(page, { Question: 'Discipline', Options: 'Land' });
  await button(page, 'Save').click();
  await see(page, 'Give at least two options.');
  await fill(page, { Options: 'Land\nMarine\n' });
  await checkpoint(page, 'question');
  await save();
  await button(page, 'Move up: Discipline').click();
  await expect(button(page, 'Move up: Discipline')).toBeDisabled();
  await button(page, 'Add a document').click();
  await fill(page, { Document: 'Licence' });
  await save();
  await button(page, /^Supporting document/).click();
  await button(page, 'Remove').click();
  await button(dialog(page), 'Remove').click();
  await button(page, 'Reword').click();
  await fill(page, { Declaration: 'I will measure truly.' });
  await save();
  await button(page, 'Add a step').click();
  await fill(page, { Name: 'Interview' });
  await field(page, 'Faculty').click();
  await save();
  await see(page, 'Nobody can decide “Interview”');
  await checkpoint(page, 'category');
  const [{ form }] = await guild.context().db.selectFrom('applicationForms').select('form').execute();
  expect(form).toMatchObject({
    questions: [{ label: 'Discipline', options: ['Land', 'Marine'] }, { id: 'background' }],
    documents: [{ label: 'Licence', required: true }],
    declaration: 'I will measure truly.',
    steps: [{ approverRole: 'staff' }, { name: 'Interview', approverRole: 'faculty' }],
  });

  await button(page, 'Delete category').click();
  await button(dialog(page), 'Delete category').click();
  await link(page, 'Full Member').click();
  await button(page, 'Delete category').click();
  await button(dialog(page), 'Delete category').click();
  await see(page, 'Full Member cannot be deleted');
  await button(page, 'Close to applications').click();
  await expect(field(page, 'Open to applications')).not.toBeChecked();
  await button(page, 'Back').click();
  await see(page, /^Closed$/);
  await notSee(page, 'For senior surveyors.');
  await checkpoint(page, 'categories');
});
