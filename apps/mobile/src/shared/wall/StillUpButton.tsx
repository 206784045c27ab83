import { countProbablyGone } from '@logbook/client/wall/problemsUp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { useLogbookQuery } from '../logbook/useLogbookQuery';

/** Leads to a gym's problems that are probably gone, if it has any. */
export function StillUpButton({ gymId }: { gymId: string }): ReactNode {
  const count = useLogbookQuery(countProbablyGone, gymId) ?? 0;
  return count > 0 && <Button label="Still up?" onPress={() => router.navigate('/still-up')} />;
}
