import { verification } from '@rollbook/contract/verification';
import { drawPdf } from '../dev/pictures';

export const aProof = (name = 'licence.pdf') => ({ file: { name, bytes: drawPdf('Practising licence') } });

export async function submitProof(member, name) {
  await member.call(verification.attach, aProof(name));
  const { draft } = await member.call(verification.mine);
  await member.call(verification.submit, { confirmed: true });
  return { id: member.id, documentId: draft.id };
}

/** Has a member asked and answering. Gives what a decision takes. */
export async function awaitingReview({ owner }, member, name) {
  await owner.call(verification.ask, { id: member.id });
  return submitProof(member, name);
}
