import '@expo/metro-runtime';
import './src/platform/shared-script.web';
// A route whose script is still to come suspends, and React then holds it back for 300 ms. So the way to Home is part
// of the first script.
import './app/_layout';
import './app/(signed-in)/_layout';
import './app/(signed-in)/index';
import './app/c/_layout';
import './app/c/[slug]/_layout';
import './app/c/[slug]/index';
import './app/c/[slug]/conversations/_layout';
import './app/c/[slug]/directory/_layout';
import 'expo-router/entry';
