import type { Readable } from 'node:stream';
import type { BackupPlace } from '@rollbook/contract/backups';
import type { GatewayKeys } from '@rollbook/contract/books';
import type { DataStore } from '@tus/server';
import type { MessagingAccount } from '@rollbook/contract/channels';
import type { PushService } from '@rollbook/contract/notifications';
import type { MessageChannel, MessagingGateway, PushSender } from './channels';
import type { Reader } from './context';
import type { IdentityProvider } from './identity-providers';
import type { PaymentGateway } from './payment-gateway';

/** Storage that cannot be reached throws an `unavailable` refusal, and reading a missing file the code `ENOENT`. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. A failure leaves nothing behind. */
  put(key: string, bytes: Readable | Buffer): Promise<void>;
  /** `end` is the last byte wanted. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  /** For reading parts of a large file. Nothing is fetched until it is asked for. */
  openAsBlob(key: string): Promise<Blob>;
  /** Also an upload that was never sealed. */
  remove(key: string): Promise<void>;
  /** Everything in a folder, at any depth and in no order, with what tus keeps beside an unfinished upload. */
  list(folder?: string): AsyncIterable<{ key: string; sizeBytes: number; modifiedAt: string }>;
  /** A path, or a signed address, at which another program can read it. */
  locate(key: string): Promise<string>;
  /** Makes room for a resumable upload, which tus then fills through `uploads`, with the key as its id. */
  beginUpload(key: string, sizeBytes: number): Promise<void>;
  uploads(): Promise<DataStore>;
  /** Makes a complete upload a file like any that was `put`. */
  sealUpload(key: string): Promise<void>;
}

/** A source is what `FileStore.locate` gives. Both throw for one that is no video. */
export interface VideoConverter {
  /** One frame, as a JPEG. */
  frameAt(source: string, seconds: number): Promise<Buffer>;
  /** Writes an H.264 MP4 to a local path. */
  convert(source: string, target: string, signal: AbortSignal): Promise<void>;
}

export interface Message {
  to: string;
  /** The name the message appears to come from: a community, or Rollbook. */
  senderName: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: Buffer }[];
  headers?: Record<string, string>;
}

export interface MailChannel extends MessageChannel<Message> {
  /** Connects and signs in, and sends nothing. */
  check(): Promise<void>;
  close(): void;
}

export interface MailServer {
  url: string;
  from: string;
}

export interface AuthorizationRequest {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface OpenId {
  /** `afresh` has the provider ask who is there, even if it remembers. */
  authorizationUrl: (
    provider: IdentityProvider,
    request: AuthorizationRequest,
    options: { afresh: boolean },
  ) => Promise<string>;
  /** Checks the provider's answer to that request, and trades its code for the claims about the person. */
  redeem: (
    provider: IdentityProvider,
    request: AuthorizationRequest,
    answer: Record<string, string>,
  ) => Promise<{ iss: string; sub: string; [claim: string]: unknown }>;
}

/** The outside world, as features see it. */
export interface Adapters {
  connectGateway: (keys: GatewayKeys) => Promise<PaymentGateway>;
  openId: () => Promise<OpenId>;
  fileStore: FileStore;
  backupStore: (place: BackupPlace) => Promise<FileStore>;
  /** Runs `rollbook` in a process of its own. Missing where the server is part of another program, such as the demo. */
  runOwnCommand?: (words: string[], signal: AbortSignal) => Promise<void>;
  /** Null where none is installed. */
  videoConverter: () => Promise<VideoConverter | null>;
  connectMail: (server: MailServer) => MailChannel;
  connectMessaging: (account: MessagingAccount, webhookUrl: string) => MessagingGateway;
  pushSender: (ctx: Reader, service: PushService) => Promise<PushSender>;
}
