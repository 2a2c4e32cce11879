/// <reference types="node" />
import { existsSync, readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import APP_LINK_PREFIXES from '@rollbook/contract/app-links.json';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { version } from './package.json';

// All that an association changes is in this one file, which docs/phone-apps.md describes.
const BRAND_FILE = 'brand/brand.json';

/** Libraries ask for these, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const text = (pattern: RegExp, rule: string) => z.string(rule).trim().regex(pattern, rule);

const Color = text(/^#[\da-f]{6}$/i, 'must be a colour such as #0f5c6e');
const Sentence = text(/\S \S/, 'must be a sentence');
const Identifier = (pattern: RegExp) => text(pattern, 'must be an identifier such as org.example.members');

const NearbyFile = z
  .string('must name a file in the same folder')
  .transform((name) => `./${posix.join('brand', name)}`)
  .refine((path) => existsSync(join(__dirname, path)), {
    error: ({ input }) => `names ${String(input)}, which does not exist`,
    abort: true,
  });

const SquarePng = (leastSide: number) =>
  NearbyFile.refine((path) => {
    const bytes = readFileSync(join(__dirname, path));
    if (bytes.toString('latin1', 12, 16) !== 'IHDR') return false;
    const [width, height] = [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
    return width === height && width >= leastSide;
  }, `must be a square PNG of at least ${leastSide} pixels a side`);

const Brand = z
  .strictObject({
    name: text(/^.{1,30}$/u, 'must be a name of at most 30 characters'),
    about: Sentence.optional(),
    color: Color.optional(),
    version: text(/^\d+\.\d+\.\d+$/, 'must be three numbers, such as 1.0.0').default(version),
    scheme: text(/^(?!https?$)[a-z][a-z\d.-]+$/, 'must be a word of your own in lower case, without ://'),
    iosBundleId: Identifier(/^[a-z][a-z\d-]*(\.[a-z\d-]+)+$/i),
    androidPackage: Identifier(/^[a-z]\w*(\.[a-z]\w*)+$/i),
    server: text(
      /^https:\/\/[a-z\d.-]+(:\d{1,4})?\/?$/i,
      'must be an address such as https://members.example.org, with nothing after it',
    )
      .transform((address) => new URL(address))
      .optional(),
    linkDomain: z.hostname('must be a bare name such as go.example.org').toLowerCase().optional(),
    community: text(/^[a-z\d-]+$/, "must be what follows /c/ in the community's address").optional(),
    privacyPolicy: z
      .url({ protocol: /^https$/, error: 'must be an address that starts with https://' })
      .optional(),
    icons: z.strictObject({
      app: SquarePng(1024),
      adaptive: SquarePng(432),
      splash: SquarePng(432),
      notification: SquarePng(96),
      background: Color,
    }),
    permissions: z.strictObject({ camera: Sentence, photos: Sentence }).partial().default({}),
    googleServices: NearbyFile.optional(),
    expo: z.strictObject({ owner: z.string(), slug: z.string(), projectId: z.guid() }).optional(),
  })
  .superRefine((brand, ctx) => {
    for (const key of ['linkDomain', 'community'] as const)
      if (brand[key] && !brand.server)
        ctx.addIssue({ code: 'custom', path: [key], message: 'needs "server"' });
  });

function readBrand() {
  try {
    // The decoder drops the mark that some editors put at the start of a file.
    return Brand.parse(JSON.parse(new TextDecoder().decode(readFileSync(join(__dirname, BRAND_FILE)))));
  } catch (error) {
    const faults =
      error instanceof z.ZodError
        ? error.issues.map(({ path, message }) => `${path.join('.')} ${message}`.trim())
        : [(error as Error).message];
    // Expo prints the stack, which would only bury the list.
    throw Object.assign(new Error([`Correct ${BRAND_FILE}:`, ...faults].join('\n- ')), { stack: '' });
  }
}

const { name, about, color, server, community, privacyPolicy, icons, permissions, expo, ...brand } =
  readBrand();
const linkHosts = [...new Set([server?.hostname, brand.linkDomain])].filter((host) => host !== undefined);
const {
  camera = `${name} uses the camera to take photos for your card, documents and posts, and to scan cards and tickets.`,
  photos = `${name} opens your photos so that you can choose one for your card, a document or a post.`,
} = permissions;

export default {
  name,
  slug: expo?.slug ?? brand.scheme.replaceAll('.', '-'),
  owner: expo?.owner,
  scheme: brand.scheme,
  version: brand.version,
  icon: icons.app,
  userInterfaceStyle: 'automatic',
  extra: {
    brand: { about, color, server: server?.origin, community, privacyPolicy },
    ...(expo && { eas: { projectId: expo.projectId } }),
  },
  ios: {
    bundleIdentifier: brand.iosBundleId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // Local addresses stay open for Metro.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: brand.androidPackage,
    adaptiveIcon: {
      foregroundImage: icons.adaptive,
      monochromeImage: icons.adaptive,
      backgroundColor: icons.background,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
    googleServicesFile: brand.googleServices,
    // The router's stack cannot follow that gesture yet.
    predictiveBackGestureEnabled: false,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-camera', { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
    ],
    ['expo-notifications', { icon: icons.notification, color: color ?? icons.background }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: icons.splash, imageWidth: 200, backgroundColor: icons.background }],
    ['expo-video', { supportsPictureInPicture: true }],
  ],
} satisfies ExpoConfig;
