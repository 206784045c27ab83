// First, so that storage opens while the screens load.
import './src/platform/storageClaim';
// A browser says only once, soon after loading, that the app can be installed.
import './src/platform/install';
import 'expo-router/entry';
