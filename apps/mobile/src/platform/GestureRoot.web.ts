// In a browser Gesture Handler needs no root, so only the screens that use it load it.
export { View as GestureRoot } from 'react-native';
