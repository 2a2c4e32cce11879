import type { LessonType } from '@rollbook/contract/courses';

export interface SampleCourse {
  title: string;
  summary: string;
  description?: string;
  price?: number;
  lessons: { title: string; type: LessonType; text?: string; opensInDays?: number }[];
  classes?: { title: string; startsInHours: number; hours: number }[];
}

export const CATALOGUE = {
  inspection: {
    title: 'Inspecting bridges',
    summary: 'What to look for, how to reach it and how to record it.',
    description:
      'For engineers who are about to lead their first principal inspection. Allow two hours a week.',
    lessons: [
      {
        title: 'Why bridges fail',
        type: 'text',
        text: `Few bridges fall because of a wrong sum. Most are worn down by **water**, in places where nobody looked.

## Three things to find first

1. **Scour** at piers and abutments, above all after a flood.
2. **Leaking joints**, which drip salt onto bearings and beam ends.
3. **Seized bearings**, which pass movement to parts that were never meant to take it.

> Follow the water from the deck to the river, and you will pass most of the defects on the way.`,
      },
      {
        title: 'Planning safe access',
        type: 'file',
        text: 'Fill this in before you book any traffic management.',
      },
      {
        title: 'How a deck moves',
        type: 'video',
        text: 'Watch where the beam moves most. Your sensors go there.',
      },
      {
        title: 'Grading a defect',
        type: 'text',
        text: 'Record *extent* and *severity* apart. A hairline crack along a whole beam and one wide crack at a bearing are different problems.',
      },
      { title: 'Writing the report', type: 'file', opensInDays: 1 },
      { title: 'A worked example', type: 'video', opensInDays: 8 },
    ],
    classes: [
      { title: 'Welcome and first questions', startsInHours: -7 * 24, hours: 1 },
      { title: 'Open clinic: bring a photograph', startsInHours: 0, hours: 3 },
      { title: 'Reading an old drawing', startsInHours: 4 * 24, hours: 1 },
      { title: 'Reports, reviewed together', startsInHours: 11 * 24, hours: 2 },
    ],
  },
  ethics: {
    title: 'The code of conduct in practice',
    summary: 'When to speak up, and to whom.',
    lessons: [
      { title: 'What you signed', type: 'file' },
      {
        title: 'Raising a concern',
        type: 'text',
        text: 'Put it in writing, say what you saw, and name a date for an answer.',
      },
    ],
  },
  dynamics: {
    title: 'Footbridge dynamics',
    summary: 'Predict a lively deck, and calm it.',
    price: 18_000,
    lessons: [
      { title: 'Modes and frequencies', type: 'video' },
      {
        title: 'Loads from walking',
        type: 'text',
        text: 'People take about two steps a second, and sway at half that rate.',
      },
      { title: 'Sizing a damper', type: 'file' },
    ],
  },
  mentoring: {
    title: 'Mentoring a graduate',
    summary: 'Guide someone from their degree to their professional review.',
    lessons: [
      {
        title: 'The first meeting',
        type: 'text',
        text: 'Ask what they want to be trusted with a year from now.',
      },
    ],
  },
  temporaryWorks: {
    title: 'Temporary works',
    summary: 'Who designs, who checks and who signs.',
    lessons: [{ title: 'The design brief', type: 'file' }],
  },
} satisfies Record<string, SampleCourse>;

export const REVIEWS = [
  { stars: 5, comment: 'I used this on site the following week.' },
  { stars: 4, comment: 'Clear and short. I would have liked one more example.' },
  { stars: 5, comment: '' },
];
