import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/{src,test}/**/*.test.ts'],
    setupFiles: ['apps/server/test/seed-properties.ts'],
    // Each file starts a server of its own, so files can share their worker's loaded modules.
    isolate: false,
    retry: process.env.CI ? 1 : 0,
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 10_000, interval: 10 } },
  },
});
