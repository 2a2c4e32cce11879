import type { Kind, OptOutChannel } from '@rollbook/contract/channels';
import type { PushService } from '@rollbook/contract/notifications';
import type { Generated } from 'kysely';
import type { CommunityRow, Json, PushDevice } from '#platform';

declare module '#platform' {
  interface Tables {
    notifications: CommunityRow & {
      id: string;
      membershipId: string;
      aboutId: string | null;
      type: string;
      title: string;
      body: string;
      deepLink: string;
      read: boolean;
      at: string;
      /** What several of it are called. While it is unread, it stands for `count` of them. */
      burst: string | null;
      count: Generated<number>;
    };
    /** A device goes with the sign-in that registered it. */
    pushDevices: {
      token: string;
      userId: string;
      signInId: string;
      service: PushService;
      keys: Json<PushDevice['keys']>;
    };
    optOuts: CommunityRow & { membershipId: string; kind: Kind; channel: OptOutChannel };
    chatTextShown: CommunityRow & { membershipId: string };
    /** One that has `stopped` is kept, so that START can bring it back. */
    messagingNumbers: CommunityRow & {
      membershipId: string;
      number: string;
      stopped: boolean;
      optedInAt: string;
    };
    messagingGateways: CommunityRow & { sealed: string };
  }
}
