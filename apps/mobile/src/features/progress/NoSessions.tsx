import type { LoadedProgress } from '@logbook/client/progress/loadProgress';
import { router } from 'expo-router';
import ChartIcon from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyTab } from '@/ui/EmptyTab';

interface NoSessionsProps {
  log: LoadedProgress;
  onAllTime: () => void;
  onAllGyms: () => void;
}

export function NoSessions({ log, onAllTime, onAllGyms }: NoSessionsProps): ReactNode {
  const detail = log.climbedEarlier
    ? 'Your sessions are from before this range.'
    : log.climbedElsewhere
      ? 'Your sessions so far were at other gyms.'
      : 'Your grades, fails and smoothest sends will show here, week by week.';
  return (
    <EmptyTab icon={ChartIcon} title="Log a session to see charts" detail={detail}>
      {log.climbedEarlier && <Button label="Show earlier sessions" onPress={onAllTime} />}
      {log.climbedElsewhere && <Button label="Show other gyms too" onPress={onAllGyms} />}
      <Button kind="primary" label="Start logging" onPress={() => router.navigate('/')} />
    </EmptyTab>
  );
}
