import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './loopback';

const ignore = () => undefined;

/** A proxy with no sticky sessions: requests go to each of `ports` in turn, and so do sockets. */
export async function startBalancer(ports: number[]) {
  const passed = { requests: 0, sockets: 0 };
  const next = (kind: keyof typeof passed) => ({
    host: '127.0.0.1',
    port: ports[passed[kind]++ % ports.length] ?? 0,
  });

  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request;
    const onward = forward({ ...next('requests'), method, path, headers, agent: false }, (answer) =>
      pipeline(answer, response.writeHead(answer.statusCode ?? 502, answer.headers), ignore),
    );
    onward.on('error', () => response.headersSent || response.writeHead(502).end());
    response.on('close', () => onward.destroy());
    request.pipe(onward).on('close', () => request.resume());
  });
  proxy.keepAliveTimeout = 0;
  proxy.on('upgrade', ({ url = '', headers }, socket) => {
    const onward = connect(next('sockets'));
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`);
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    pipeline(socket, onward, socket, ignore);
  });
  return listenOnLoopback(proxy);
}
