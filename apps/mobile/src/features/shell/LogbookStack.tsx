import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CurrentGymProvider } from '@/shared/gyms/currentGym';
import { useAutoEnd, useUnseenSummary } from './useAutoEnd';

function Screens(): ReactNode {
  useAutoEnd();
  useUnseenSummary();
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** The screens of an open logbook. */
export function LogbookStack(): ReactNode {
  return (
    <CurrentGymProvider>
      <Screens />
    </CurrentGymProvider>
  );
}
