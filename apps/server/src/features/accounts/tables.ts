import type { Tables } from '#platform';

export type CodePurpose = 'prove' | 'reset' | 'move' | 'link';
export type UserRow = Tables['users'];

declare module '#platform' {
  interface Tables {
    users: {
      id: string;
      email: string;
      emailProven: boolean;
      name: string;
      passwordHash: string | null;
      /** Encrypted. With it, the account has two-step sign-in. */
      authenticatorKey: string | null;
      /** The half minute of the last code that was used. Only later ones work. */
      authenticatorStep: number | null;
      isOperator: boolean;
      createdAt: string;
    };
    /** One device's sign-in, and with it one family of refresh tokens. */
    signIns: {
      id: string;
      userId: string;
      serial: number;
      previousSerial: number | null;
      refreshedAt: string;
      userAgent: string;
      createdAt: string;
    };
    codes: { userId: string; purpose: CodePurpose; hash: string; tries: number; expiresAt: string };
    recoveryCodes: { userId: string; hash: string };
    /** A user at a single sign-on provider. `provider` and `email` are only there to be shown. */
    identities: {
      id: string;
      userId: string;
      issuer: string;
      subject: string;
      provider: string;
      email: string | null;
    };
  }
}
