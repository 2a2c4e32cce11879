import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build as bundle } from 'esbuild';
import { glob } from 'tinyglobby';
import { generateWebAssets } from './web-assets';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.stamp';
const SOURCES = [
  'apps/app/{app,src,worker}/**',
  'apps/app/{,public/}*.{ts,js,json,html,svg}',
  'packages/contract/src/**',
  'scripts/*web*',
  'package-lock.json',
  '!**/*.test.*',
];

/** Home needs none of it, so the app fetches it with the first route that does. */
const SHARED_SCRIPT = /<script src="([^"]*__common[^"]*)" defer><\/script>/;

export async function buildWebIfStale() {
  const hash = createHash('sha256');
  for (const path of (await glob(SOURCES)).sort()) hash.update(path).update(await readFile(path));
  const build = hash.digest('hex').slice(0, 16);
  if ((await readFile(STAMP, 'utf8').catch(() => '')) === build) return;

  console.error('Building the web app. The first time takes a minute or two.');
  await writeFile(STAMP, '');
  await generateWebAssets();
  execSync(`npx expo export --platform web --output-dir ../../${OUTPUT}`, {
    cwd: 'apps/app',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const page = await readFile(`${OUTPUT}/index.html`, 'utf8');
  await writeFile(
    `${OUTPUT}/index.html`,
    page
      .replace('<html', `<html data-build="${build}"`)
      .replace(SHARED_SCRIPT, '<meta name="shared-script" content="$1">'),
  );
  await writeServiceWorker(build);
  await Promise.all((await glob(`${OUTPUT}/**/*.{js,mjs,css,html,wasm}`)).map(compress));
  await writeFile(STAMP, build);
}

async function writeServiceWorker(build: string) {
  const { generateSW } = await import('workbox-build');
  await bundle({ entryPoints: ['apps/app/worker/push.ts'], outfile: `${OUTPUT}/push.js`, bundle: true });
  await generateSW({
    importScripts: [`push.js?build=${build}`],
    swDest: `${OUTPUT}/service-worker.js`,
    globDirectory: OUTPUT,
    globPatterns: [
      'index.html',
      'icon.svg',
      'manifest.json',
      '_expo/**',
      'generated/fonts.css',
      'generated/files/*-{wght,latin-500}-*',
    ],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api\/|pay\/|check\/|healthz)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        // By file id alone: the signature in the address changes, and the picture never does.
        urlPattern: /\/files\/[^/]+\/(image|thumb)/,
        handler: 'CacheFirst',
        options: {
          cacheName: 'pictures',
          matchOptions: { ignoreSearch: true },
          expiration: { maxEntries: 500 },
        },
      },
    ],
  });
}

async function compress(path: string) {
  const bytes = await readFile(path);
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
  );
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}
