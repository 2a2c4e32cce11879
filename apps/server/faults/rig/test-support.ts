import { fromTests, type Guild, type Person } from '../../dev/test-support';
import type { Runtime } from '../../src/platform/runtime';

export const { buildersFor } = await fromTests<{
  buildersFor: (
    runtime: Runtime,
    url: string,
  ) => {
    visitor: Person;
    user: (account: { isOperator: boolean }) => Promise<Person>;
    community: () => Promise<Guild>;
  };
}>('builders');
