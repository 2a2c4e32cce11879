import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { glob } from 'tinyglobby';
import { expect, onTestFinished, test } from 'vitest';

const APP = resolve('apps/app');
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

async function introspect(cwd) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_COLOR: '1' };
  const command = [EXPO, 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse((await promisify(execFile)(process.execPath, command, { cwd, env })).stdout);
  const { ios, android } = config._internal.modResults;
  return { config, ...ios, ...android, manifest: android.manifest.manifest };
}

/** A copy of the app whose `brand.json` holds that text. */
async function appWith(text) {
  const folder = await mkdtemp(join(tmpdir(), 'rollbook-brand-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json', 'brand'])
    await cp(join(APP, name), join(folder, name), { recursive: true });
  await symlink(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  await writeFile(join(folder, 'brand/google-services.json'), '{}');
  await writeFile(join(folder, 'brand/brand.json'), text);
  return folder;
}

/** Android's build adds what each library's own manifest asks for, less what the app's removes. */
async function permissionsOf(manifest) {
  const libraries = await glob('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  const texts = await Promise.all(libraries.map((path) => readFile(path, 'utf8')));
  const asked = texts.join().matchAll(/<uses-permission\s+android:name="([^"]+)"/g);
  const names = new Set(Array.from(asked, ([, name]) => name));
  for (const { $ } of manifest['uses-permission'])
    names[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  return [...names].sort();
}

async function expectOnlyWhatIsUsed({ manifest, infoPlist }, { camera, photos }) {
  expect(await permissionsOf(manifest)).toEqual(ANDROID_PERMISSIONS);
  expect(manifest.application[0].$).not.toHaveProperty(['android:usesCleartextTraffic']);
  expect(manifest.application[0].$).not.toHaveProperty(['android:networkSecurityConfig']);
  expect(
    Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSCameraUsageDescription: expect.stringContaining(camera),
    NSPhotoLibraryUsageDescription: expect.stringContaining(photos),
    // A release build drops the key, provided that it has these words.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
}

const linksOf = ({ application: [{ activity }] }) =>
  activity[0]['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($).join(' ')));

test('the plain app names no server, claims no site, and asks only for what it uses', async () => {
  const app = await introspect(APP);
  await expectOnlyWhatIsUsed(app, {
    camera: 'Rollbook uses the camera',
    photos: 'Rollbook opens your photos',
  });
  expect(app.config.extra.brand).toEqual({});
  expect(app.entitlements['com.apple.developer.associated-domains']).toEqual([]);
  expect(linksOf(app.manifest)).toEqual(['rollbook']);
  expect(app.manifest.application[0]).toMatchObject({
    $: { 'android:enableOnBackInvokedCallback': 'false' },
    activity: [{ $: { 'android:supportsPictureInPicture': 'true' } }],
  });
});

test("the manual's example, as Notepad saves it, makes an association's own app", async () => {
  const [, example] = /```json\n(.*?)```/s.exec(await readFile('docs/phone-apps.md', 'utf8'));
  const app = await introspect(await appWith(`\ufeff${example.replaceAll('\n', '\r\n')}`));
  const { config, infoPlist, entitlements, manifest, strings, colors } = app;

  await expectOnlyWhatIsUsed(app, {
    camera: 'your member card',
    photos: 'Bridge Engineers opens your photos',
  });
  expect(config).toMatchObject({
    icon: './brand/icon.png',
    ios: { bundleIdentifier: 'org.example.members' },
    android: { package: 'org.example.members', googleServicesFile: './brand/google-services.json' },
    extra: {
      brand: { server: 'https://members.example.org', community: 'bridges', color: '#0f5c6e' },
      eas: { projectId: expect.any(String) },
    },
  });
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: 'Bridge Engineers',
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['bridge-engineers', 'org.example.members'] }],
  });
  const hosts = ['members.example.org', 'go.example.org'];
  expect(entitlements['com.apple.developer.associated-domains']).toEqual(
    hosts.map((host) => `applinks:${host}`),
  );
  expect(linksOf(manifest)).toEqual(
    expect.arrayContaining(['bridge-engineers', ...hosts.map((host) => `https ${host} /invitation/`)]),
  );
  expect(Object.fromEntries(colors.resources.color.map(({ $, _ }) => [$.name, _]))).toMatchObject({
    iconBackground: '#0b3440',
    splashscreen_background: '#0b3440',
    notification_icon_color: '#0f5c6e',
  });
  expect(JSON.stringify(manifest)).toContain('@drawable/notification_icon');
  expect(JSON.stringify({ infoPlist, entitlements, manifest, strings })).not.toMatch(/rollbook/i);
});

test('every fault of the file is named at once', async () => {
  const plain = JSON.parse(await readFile(join(APP, 'brand/brand.json'), 'utf8'));
  const refusalOf = async (text) => (await introspect(await appWith(text)).catch((error) => error)).stderr;
  const [faulty, serverless, broken] = await Promise.all([
    refusalOf(
      JSON.stringify({
        ...plain,
        name: undefined,
        colour: 'red',
        scheme: 'members://',
        androidPackage: 'org.example.my-app',
        server: 'http://members.example.org',
        icons: { ...plain.icons, app: 'notification.png', adaptive: 'brand.json', splash: 'logo.png' },
      }),
    ),
    refusalOf(JSON.stringify({ ...plain, community: 'bridges' })),
    refusalOf('{ "name": "Guild", }'),
  ]);
  for (const fault of [
    'name must be a name of at most 30 characters',
    'Unrecognized key: "colour"',
    'scheme must be a word of your own',
    'androidPackage must be an identifier',
    'server must be an address such as https://',
    'icons.app must be a square PNG of at least 1024',
    'icons.adaptive must be a square PNG',
    'icons.splash names ./brand/logo.png, which does not exist',
  ])
    expect(faulty).toContain(`\n- ${fault}`);
  expect(serverless).toContain('community needs "server"');
  expect(broken).toMatch(/Correct brand\/brand.json:\n- .*position 19/);
});

test('only the development profile makes a debug build, and only production one for the stores', async () => {
  const { build } = JSON.parse(await readFile(join(APP, 'eas.json'), 'utf8'));
  const profilesThat = (holds) => Object.keys(build).filter((name) => holds(build[name]));
  expect(Object.keys(build)).toEqual(['development', 'preview', 'production']);
  expect(profilesThat(({ developmentClient }) => developmentClient)).toEqual(['development']);
  expect(profilesThat(({ distribution }) => distribution !== 'internal')).toEqual(['production']);
});
