import { communityPath } from '@rollbook/contract/links';
import { NewCommunity, NewOwner } from '@rollbook/contract/setup';
import type { Command } from 'commander';
import { checkOwner, foundWithOwner } from '#features/setup';
import { parseInput } from '#platform';
import { readPassword } from './read-password';
import { withApp } from './with-app';

/** Named as the options are, so that a refusal says which one to mend. */
const Options = NewCommunity.extend({ ...NewOwner.shape, community: NewCommunity.shape.name });

export function addSetup(program: Command) {
  program
    .command('setup')
    .description("Make a community and its owner, reading the owner's password from standard input")
    .requiredOption('--community <name>', "the community's name")
    .requiredOption('--slug <slug>', 'its short name in links, such as surveyors')
    .requiredOption('--email <address>', "the owner's e-mail address")
    .option('--name <name>', "the owner's name (default: the address up to its @)")
    .option('--time-zone <zone>', 'such as Europe/London', 'UTC')
    .option('--currency <code>', 'such as EUR', 'USD')
    .action(async (options: { email: string }) => {
      const given = { name: options.email.split('@')[0], ...options, password: await readPassword() };
      const { name, email, password, community, ...settings } = parseInput(Options, given);
      await withApp(async (runtime) => {
        const ctx = runtime.context();
        const owner = await checkOwner(ctx, { name, email, password });
        await ctx.transaction((tx) => foundWithOwner(tx, { ...settings, name: community }, owner));
        const url = ctx.settings.PUBLIC_URL + communityPath(settings.slug);
        console.log(`${community} is set up. Sign in as ${email} at ${url}`);
      });
    });
}
