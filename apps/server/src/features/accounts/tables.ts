export type CodePurpose = 'prove' | 'reset';

declare module '#platform' {
  interface Tables {
    users: {
      id: string;
      email: string;
      emailProven: boolean;
      name: string;
      passwordHash: string | null;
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
  }
}
