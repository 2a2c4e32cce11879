import { readFile } from 'node:fs/promises';
import { textOfPdf } from '../../apps/server/test/pdf-text';
import { button, checkpoint, expect } from '../support';
import { OFFICE } from './cast';
import { openInHub, tab } from './steps';

/** What follows from the chapters before. */
const FIGURES = {
  Members: {
    'Opening roll': '4', // Ada, Cy, Dora and Eve. Finn had lapsed long before.
    Joins: '1', // Ben
    Returns: '0',
    Lapses: '1', // Cy. Dora paid within grace.
    'On the roll': '4',
    Retention: '66.7%',
    'Still in grace': '0',
    Applications: '1',
  },
  Engagement: {
    'Active members': '2',
    Posts: '1',
    Comments: '0', // The only one was removed.
    Attendance: '2',
  },
  Revenue: {
    Dues: '£400.00', // Ben, Ada and Dora at 120, and Cy's cheque for 50 less the 10 that went back
    'Non-dues': '£125.00', // Ada's course and ticket
    Revenue: '£525.00',
    Refunds: '£10.00',
    Owed: '£45.00', // Ben's seat. Cy's renewal was cancelled when his grace ended.
    'Renewals coming due': '£240.00', // Ben and Eve, in February
  },
  Learning: {
    Enrolments: '1',
    Completions: '1',
    'Completion rate': '100%',
    Rating: '4.0',
    Credits: '5.5 hours',
  },
};

export async function reportToTheBoard(year) {
  await year.turnsTo('2031-12-31');
  const office = await year.opensTheApp(OFFICE);
  await openInHub(office, 'Analytics');
  for (const [area, figures] of Object.entries(FIGURES)) {
    await tab(office, area);
    for (const [name, value] of Object.entries(figures)) {
      const tile = office.getByRole('button').filter({ has: office.getByText(name, { exact: true }) });
      await expect(tile, name).toHaveAccessibleName(new RegExp(`^${name} ${value} `, 'i'));
    }
  }

  await checkpoint(office, 'year-10-figures');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    button(office, 'Board report').click(),
  ]);
  const report = await textOfPdf(await readFile(await download.path()));
  for (const words of ['Guild of Surveyors', FIGURES.Members.Retention, ...Object.values(FIGURES.Revenue)])
    expect(report).toContain(words);
}
