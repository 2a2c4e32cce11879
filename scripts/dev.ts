import { spawn } from 'node:child_process';
import proxy from '@fastify/http-proxy';
import Fastify from 'fastify';
import getPort from 'get-port';
import { generateWebAssets } from './web-assets';

// The demo and Metro each reload by themselves. One address in front of both keeps cookies and links as in production.

const port = Number(process.env.PORT ?? 3000);
const [serverPort, metroPort] = [await getPort(), await getPort({ port: 8081 })];
await generateWebAssets();

const start = (command: string, cwd: string, env: object) =>
  spawn(command, {
    cwd,
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
start('npx tsx watch --clear-screen=false apps/server/dev/demo/main.ts', '.', {
  PORT: serverPort,
  PUBLIC_URL: process.env.PUBLIC_URL ?? `http://localhost:${port}`,
});
start(`npx expo start --port ${metroPort}`, 'apps/app', { EXPO_OFFLINE: '1' });

await Fastify()
  .register(proxy, {
    upstream: '',
    websocket: true,
    replyOptions: {
      getUpstream: ({ url }) =>
        `http://127.0.0.1:${/^\/(api|pay\/|check\/|healthz)/.test(url) ? serverPort : metroPort}`,
    },
  })
  .listen({ port, host: process.env.HOST ?? '127.0.0.1' });
