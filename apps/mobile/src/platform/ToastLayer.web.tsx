import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToastLayerProps } from './ToastLayer';

/** The toast library would load all of React Native's Animated, for a toast that never moves. */
export function ToastLayer({ children }: ToastLayerProps): ReactNode {
  return <View style={styles.layer}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
