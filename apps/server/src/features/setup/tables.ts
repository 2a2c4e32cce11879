import type { SetupStep } from '@rollbook/contract/setup';
import type { CommunityRow } from '#platform';

declare module '#platform' {
  interface Tables {
    /** Steps that an owner has ticked off. Most are seen to be done without that. */
    setupSteps: CommunityRow & { step: SetupStep };
  }
}
