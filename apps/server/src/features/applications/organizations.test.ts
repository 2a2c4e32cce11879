import { applications, LOGO_SLOT } from '@rollbook/contract/applications';
import { cards } from '@rollbook/contract/cards';
import { categories } from '@rollbook/contract/categories';
import { directory, profiles } from '@rollbook/contract/profiles';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPdf, drawPortrait, testServer } from '#test';
import { draftApplication, sendApplication } from '../../../test/applying';

const server = await testServer();
const guild = await server.community();
const { id: categoryId } = await guild.owner.call(categories.create, {
  name: 'Partner',
  forOrganizations: true,
});
const answers = {
  organizationName: 'Arden & Pike',
  organizationContact: 'Helen Moss',
  organizationWebsite: 'example.org',
};
const wideLogo = {
  name: 'logo.jpg',
  bytes: await sharp(await drawPortrait())
    .resize(400, 100)
    .toBuffer(),
};

test("an organization's fields are asked and checked, and stay out of the designed form", async () => {
  await guild.owner.call(applications.saveForm, { categoryId, declaration: 'We agree.' });
  const designed = (await guild.owner.call(applications.forms)).items.find(
    (form) => form.categoryId === categoryId,
  );
  expect(designed.questions.map(({ id }) => id)).toEqual(['background']);

  const helen = await guild.applicant();
  const draft = await draftApplication(helen, categoryId, { answers });
  expect(draft.questions.map(({ id }) => id)).toEqual([...Object.keys(answers), 'background']);
  const { fields } = await helen.refusal(applications.saveAnswers, {
    categoryId,
    answers: { organizationWebsite: 'none' },
  });
  expect(Object.keys(fields)).toEqual(Object.keys(answers).map((id) => `answers.${id}`));
  const pdf = { name: 'logo.pdf', bytes: drawPdf('Logo') };
  expect((await helen.refusal(applications.attach, { slotId: LOGO_SLOT, file: pdf })).message).toMatch(
    'JPG, PNG or WebP',
  );
});

test('approval puts them on the card and the profile, and a logo is never cropped', async () => {
  const helen = await guild.applicant({ name: 'Helen Moss' });
  const id = await sendApplication(helen, categoryId, { answers, files: { [LOGO_SLOT]: wideLogo } });
  await guild.owner.call(applications.approve, { id, step: 1 });

  const organization = { contactPerson: 'Helen Moss', website: 'https://example.org' };
  expect(await helen.call(cards.get)).toMatchObject({ name: 'Arden & Pike', organization });
  const colleague = await guild.member();
  expect((await colleague.call(cards.get)).organization).toBeNull();
  expect(await colleague.call(profiles.get, { id: helen.id })).toMatchObject({
    isOrganization: true,
    values: organization,
  });
  expect((await colleague.call(directory.list, { q: 'moss' })).items).toMatchObject([
    { name: 'Arden & Pike' },
  ]);

  const logoSize = async () =>
    sharp((await helen.download((await helen.call(cards.get)).photo.url)).bytes).metadata();
  expect(await logoSize()).toMatchObject({ width: 400, height: 100 });
  await helen.call(cards.setPhoto, { file: wideLogo });
  expect(await logoSize()).toMatchObject({ width: 400, height: 100 });
});
