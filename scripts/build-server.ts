import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { copyFonts } from './copy-fonts';

/** Bundles our own code. It takes a fraction of a second, so it is never worth asking whether it is stale. */
export async function buildServer(entry = 'apps/server/src/cli/main.ts', outdir = 'dist') {
  await rm(`${outdir}/chunks`, { recursive: true, force: true });
  await copyFonts();
  await build({
    entryPoints: [entry],
    outdir,
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
