import type { LoadedProgress } from '@logbook/client/progress/loadProgress';
import { router } from 'expo-router';
import ChartIcon from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyTab } from '@/ui/EmptyTab';
import { misdatedNote } from './descriptions';

interface NoSessionsProps {
  log: LoadedProgress;
  onAllTime: () => void;
  onAllGyms: () => void;
}

function detailOf({ cutAt, climbedElsewhere, misdated }: LoadedProgress): string {
  if (cutAt !== null) return 'Your sessions are from before this range.';
  if (climbedElsewhere) return 'Your sessions so far were at other gyms.';
  if (misdated > 0) return misdatedNote(misdated);
  return 'Your level, grades, fails and smoothest sends will show here, week by week.';
}

export function NoSessions({ log, onAllTime, onAllGyms }: NoSessionsProps): ReactNode {
  return (
    <EmptyTab icon={ChartIcon} title="Log a session to see charts" detail={detailOf(log)}>
      {log.cutAt !== null && <Button label="Show earlier sessions" onPress={onAllTime} />}
      {log.climbedElsewhere && <Button label="Show other gyms too" onPress={onAllGyms} />}
      <Button kind="primary" label="Start logging" onPress={() => router.navigate('/')} />
    </EmptyTab>
  );
}
