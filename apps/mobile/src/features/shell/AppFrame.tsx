import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '@/platform/GestureRoot';
import { ConfirmHost } from '@/ui/confirm';
import { ColorsContext, useSystemColors } from '@/ui/theme';
import { ToastHost } from '@/ui/ToastHost';
import { StorageGate } from './StorageGate';

/** What every screen sits in, whether or not a logbook is open. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useSystemColors();
  const { background } = colors;
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: background }}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <StatusBar style="auto" />
        {/* In a browser, the router's own provider always gives zero insets. */}
        <SafeAreaProvider>
          <ColorsContext value={colors}>
            <ConfirmHost />
            <StorageGate>{children}</StorageGate>
            <ToastHost />
          </ColorsContext>
        </SafeAreaProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}
