import type { Readable } from 'node:stream';

export interface FileStore {
  /** Resolves once the bytes would survive a power cut. A failure leaves nothing behind. */
  put(key: string, bytes: Readable | Buffer): Promise<void>;
  read(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
}

export interface Message {
  to: string;
  /** The name the message appears to come from: a community, or Rollbook. */
  senderName: string;
  subject: string;
  text: string;
  html?: string;
}

export interface MessageChannel {
  /** Throws `FinalFailure` where trying again cannot help. */
  send(message: Message): Promise<void>;
  close(): void;
}

export interface MailServer {
  url: string;
  from: string;
}

/** The outside world, as features see it. */
export interface Adapters {
  fileStore: FileStore;
  connectMail: (server: MailServer) => MessageChannel;
}
