import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CurrentGymProvider } from '@/shared/gyms/currentGym';
import { useAutoEnd, useUnseenSummary } from './useAutoEnd';
import { useDeviceTimeZone } from './useDeviceTimeZone';
import { usePersistentStorage } from './usePersistentStorage';
import { usePhotoRecovery } from './usePhotoRecovery';

function Screens(): ReactNode {
  useAutoEnd();
  useUnseenSummary();
  usePersistentStorage();
  usePhotoRecovery();
  useDeviceTimeZone();
  // On iOS a swipe from anywhere would go back, and so compete with drags and charts.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}

/** The screens of an open logbook. */
export function LogbookStack(): ReactNode {
  return (
    <CurrentGymProvider>
      <Screens />
    </CurrentGymProvider>
  );
}
