import { ApplicationForm } from '@rollbook/contract/applications';

const declaration =
  'The information I have given is true and complete. I have read the Code of Conduct, and will keep to it for as long as I am a member of the Institute.';
const officeCheck = { name: 'Office check', approverRole: 'staff' };

export const CHARTERED_FORM = ApplicationForm.parse({
  open: true,
  questions: [
    { id: 'employer', label: 'Employer', kind: 'text', required: true },
    { id: 'years', label: 'Years in practice', kind: 'number', required: true },
    { id: 'graduated', label: 'Date of graduation', kind: 'date', required: true },
    {
      id: 'work',
      label: 'Fields of work',
      kind: 'choices',
      options: ['Design', 'Construction', 'Inspection', 'Research'],
    },
    { id: 'project', label: 'A bridge you were responsible for', kind: 'longText' },
    { id: 'insured', label: 'Do you hold indemnity insurance?', kind: 'yesNo', required: true },
  ],
  documents: [
    { id: 'certificate', label: 'Degree certificate', required: true },
    {
      id: 'identity',
      label: 'Proof of identity',
      hint: 'The photo page of a passport, or a driving licence.',
    },
  ],
  declaration,
  steps: [officeCheck, { name: 'Professional review', approverRole: 'faculty' }],
});

export const STUDENT_FORM = ApplicationForm.parse({
  open: true,
  questions: [
    { id: 'university', label: 'University', kind: 'text', required: true },
    {
      id: 'degree',
      label: 'Degree',
      kind: 'choice',
      options: ['BEng', 'MEng', 'MSc', 'PhD'],
      required: true,
    },
  ],
  documents: [{ id: 'certificate', label: 'Proof of enrolment', required: true }],
  declaration,
  steps: [officeCheck],
});

/** Each form takes those that it asks for. */
export const ANSWERS = {
  employer: 'Northgate Structures',
  years: 6,
  graduated: '2019-07-12',
  work: ['Design', 'Inspection'],
  project: 'I led the assessment and strengthening of a three-span masonry viaduct, with the line kept open.',
  insured: true,
  university: 'University of Northgate',
  degree: 'MEng',
};
