import { applications } from '@rollbook/contract/applications';

export const TWO_STEPS = [
  { name: 'Office check', approverRole: 'staff' },
  { name: 'Faculty review', approverRole: 'faculty' },
];

/** A new category with this form. Gives its id. */
export async function designCategory(guild, form, name) {
  const categoryId = await guild.category(name);
  await guild.owner.call(applications.saveForm, { categoryId, ...form });
  return categoryId;
}

export const ownApplication = async (person) => (await person.call(applications.mine)).application;

/** Fills in the form up to its declaration. `files` are by the id of their place. */
export async function draftApplication(person, categoryId, { details, answers, files = {} } = {}) {
  await person.call(applications.saveDetails, { name: person.name, ...details });
  await person.call(applications.saveAnswers, { categoryId, answers });
  for (const [slotId, file] of Object.entries(files))
    await person.call(applications.attach, { slotId, file });
  return ownApplication(person);
}

/** Gives the application's id. */
export async function sendApplication(person, categoryId, contents) {
  const { id, declaration } = await draftApplication(person, categoryId, contents);
  await person.call(applications.submit, { declaration, agreed: true });
  return id;
}
