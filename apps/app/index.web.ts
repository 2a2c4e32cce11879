import '@expo/metro-runtime';
import './src/platform/shared-script.web';
// A route whose script is still to come suspends, and React then holds it back for 300 ms. So the way to Home is part
// of the first script, and what a member taps next is fetched once Home has had its turn.
import './app/_layout';
import './app/(signed-in)/_layout';
import './app/(signed-in)/index';
import './app/c/_layout';
import './app/c/_layout';
import './app/c/[slug]/_layout';
import './app/c/[slug]/index';
import './app/c/[slug]/conversations/_layout';
import './app/c/[slug]/directory/_layout';
import 'expo-router/entry';
import { queryClient } from './src/platform/api/cache';
import { loadFormLibrary } from './src/platform/api/use-form-library.web';

const HOME_FIRST_MS = 1500;

const waiting = setInterval(() => {
  if (queryClient.isFetching()) return;
  clearInterval(waiting);
  void Promise.allSettled([
    loadFormLibrary(),
    import('./app/c/[slug]/feed/index'),
    import('./app/c/[slug]/conversations/index'),
    import('./app/c/[slug]/card'),
    import('./app/c/[slug]/me/index'),
  ]);
}, HOME_FIRST_MS);
