import type { Adapters, MailServer, MailChannel } from './adapters';
import type { Reader, Tx } from './context';
import { readServerValue, writeServerValue } from './server-values';

export const MAIL_SERVER = 'mail server';

export const unsealMailServer = (keys: Reader['keys'], sealed: string) =>
  JSON.parse(keys.decrypt(MAIL_SERVER, sealed)) as MailServer;

/** The mail server of the moment: the one in the settings, or else the one the operator entered. */
export class Mail {
  readonly #open = new Map<string, { key: string; channel: MailChannel }>();

  constructor(private readonly connect: Adapters['connectMail']) {}

  async server(ctx: Reader): Promise<MailServer | null> {
    const { SMTP_URL, MAIL_FROM } = ctx.settings;
    if (SMTP_URL && MAIL_FROM) return { url: SMTP_URL, from: MAIL_FROM };
    const sealed = await readServerValue(ctx, MAIL_SERVER);
    return sealed ? unsealMailServer(ctx.keys, sealed) : null;
  }

  async setServer(tx: Tx, server: MailServer | null) {
    await writeServerValue(
      tx,
      MAIL_SERVER,
      server ? tx.keys.encrypt(MAIL_SERVER, JSON.stringify(server)) : '',
    );
  }

  async isSetUp(ctx: Reader) {
    return (await this.server(ctx)) !== null;
  }

  /** Bulk mail has connections of its own, so that a sign-in code never waits for one. */
  async channel(ctx: Reader, use: 'single' | 'bulk' = 'single'): Promise<MailChannel | null> {
    const server = await this.server(ctx);
    if (!server) return null;
    const key = JSON.stringify(server);
    let open = this.#open.get(use);
    if (open?.key !== key) {
      open?.channel.close();
      this.#open.set(use, (open = { key, channel: this.connect(server) }));
    }
    return open.channel;
  }

  close() {
    for (const { channel } of this.#open.values()) channel.close();
  }
}
