import { request } from 'node:http';

/** Begins to send a whole file to a resumable upload, and stops after `sentBytes` with the request still open. */
export function stallUpload(url, headers, bytes, sentBytes) {
  const sending = request(url, {
    method: 'PATCH',
    headers: {
      ...headers,
      'content-type': 'application/offset+octet-stream',
      'content-length': bytes.length,
      'upload-offset': 0,
    },
  }).on('error', () => {});
  sending.write(bytes.subarray(0, sentBytes));
  return sending;
}
