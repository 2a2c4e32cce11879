import { afterAll } from 'vitest';
import { installationForCommands } from './processes';

/** Gives a maker of installations, which are closed after the file's last test. */
export function testSites() {
  const sites = [];
  afterAll(async () => {
    for (const site of sites) await site.close();
  });

  return async () => {
    const site = await installationForCommands();
    sites.push(site);
    return { ...site, run: (words, options) => site.rollbook(words.split(' '), options).ended };
  };
}
