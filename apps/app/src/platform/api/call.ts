import { fileTooLarge, LIMITS } from '@rollbook/contract/limits';
import type { Args, Operation, Output } from '@rollbook/contract/operation';
import { accessToken } from '../session/session';
import { ApiError, failedWith, send } from './http';

export interface PickedFile {
  name: string;
  /** Where the device keeps it, for a preview. */
  uri: string;
  content: Blob;
  /** Where more is allowed than for uploads in general. */
  maxBytes?: number;
}

export type CallArgs<Op extends Operation> = Args<Op> &
  (Op extends { transfer: 'upload' } ? { file: PickedFile } : unknown);

/** Calls the API as the signed-in user, renewing their access token when it has run out. */
export async function call<Op extends Operation>(
  operation: Op,
  given: CallArgs<Op>,
  options: { slug?: string; idempotencyKey?: string } = {},
): Promise<Output<Op>> {
  const { file, ...args } = given as Args<Op> & { file?: PickedFile };
  const attempt = (token?: string) =>
    send(operation, args as Args<Op>, { ...options, accessToken: token, form: file && formWith(file) });

  const token = await accessToken();
  try {
    return await attempt(token);
  } catch (error) {
    if (!token || !failedWith(error, 'unauthenticated')) throw error;
    return attempt(await accessToken({ refused: token }));
  }
}

function formWith({ name, content, maxBytes = LIMITS.uploadBytes }: PickedFile) {
  if (content.size > maxBytes) throw new ApiError('too_large', fileTooLarge(maxBytes));
  const form = new FormData();
  form.append('file', content, name);
  return form;
}
