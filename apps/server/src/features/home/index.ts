import { home } from '@rollbook/contract/home';
import { anyone, onRecord, read, signedIn, type Feature } from '#platform';
import { getHome, getMe, visitCommunity } from './queries';

export const homeFeature: Feature = {
  routes: [
    read(home.me, signedIn, getMe),
    read(home.visit, anyone, visitCommunity),
    read(home.get, onRecord, getHome),
  ],
};
