import 'expo-router/entry';
// Here, and not with the first screen, so that storage opens while the screens load.
import './src/platform/storageClaim';
