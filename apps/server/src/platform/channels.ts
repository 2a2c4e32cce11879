import type { PushData } from '@rollbook/contract/notifications';
import type { PlainAnswer, PlainRequest } from './http/plain-route';
import { FinalFailure } from './jobs/job';

/** One way of reaching people: push, e-mail or messaging. */
export interface MessageChannel<Content> {
  /** Throws `FinalFailure` where trying again cannot help. */
  send(message: Content): Promise<void>;
}

/** The device is gone, or its owner has told the provider to stop. The address is not to be used again. */
export class Unreachable extends FinalFailure {}

/** A provider's words, fit for logs and for staff who may not see anyone's address or number. */
export const withoutAddresses = (words: string) =>
  words.slice(0, 500).replace(/[^\s<>"'()]+@[^\s<>"'()]+|\?\S+=\S+|\+?\d{8,}/g, '…');

/** The error for an HTTP answer that is not a success. Wrong credentials can be mended, so they are retried. */
export function failureOf(provider: string, status: number, detail = '') {
  const isFinal = status < 500 && ![401, 403, 408, 429].includes(status);
  const verdict = [401, 403].includes(status) ? 'refused the credentials' : 'did not take the message';
  const message = `${provider} ${verdict}. (${withoutAddresses(detail) || `Status ${status}`})`;
  return isFinal ? new FinalFailure(message) : new Error(message);
}

export interface Push {
  title: string;
  body: string;
  data: PushData;
  /** A later push with the same key takes this one's place on the device. */
  collapseKey: string;
}

export interface PushDevice {
  /** For a browser, its subscription's address. */
  token: string;
  keys: { p256dh: string; auth: string } | null;
}

export interface PushSender {
  /** Throws `Unreachable` for a dead token. */
  send(device: PushDevice, push: Push): Promise<void>;
}

export interface ShortMessage {
  /** In international form. */
  to: string;
  senderName: string;
  subject: string;
  text: string;
  link: string;
  /** Comes back in the delivery report. */
  reference: string;
}

export type GatewayNews =
  { reference: string; state: 'delivered' | 'failed'; reason?: string } | { from: string; text: string };

export interface MessagingGateway extends MessageChannel<ShortMessage> {
  /** What a call to the webhook tells, or null where its signature is wrong. */
  hear(request: PlainRequest): GatewayNews[] | null;
  acknowledgement: PlainAnswer;
}
