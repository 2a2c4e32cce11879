import APP_LINK_PREFIXES from '@rollbook/contract/app-links.json' with { type: 'json' };
import { notFound, type PlainRoute } from '#platform';

/** What iOS and Android ask for before they let the app open this server's links. */
export const appLinkRoutes: PlainRoute[] = [
  {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    handle({ settings: { APNS_TEAM_ID, APNS_BUNDLE_ID } }) {
      if (!APNS_TEAM_ID) throw notFound('Universal links need the setting APNS_TEAM_ID.');
      const components = APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
      return {
        json: { applinks: { details: [{ appIDs: [`${APNS_TEAM_ID}.${APNS_BUNDLE_ID}`], components }] } },
      };
    },
  },
  {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    handle({ settings: { ANDROID_PACKAGE, ANDROID_FINGERPRINTS } }) {
      if (ANDROID_FINGERPRINTS.length === 0)
        throw notFound('App links need the setting ANDROID_FINGERPRINTS.');
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_FINGERPRINTS,
      };
      return { json: [{ relation: ['delegate_permission/common.handle_all_urls'], target }] };
    },
  },
];
