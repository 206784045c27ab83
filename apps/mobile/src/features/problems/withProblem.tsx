import { loadProblemDetails, type ProblemDetails } from '@logbook/client/problems/problemDetails';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';

/** Makes a route of a screen about the problem that its address names. */
export function withProblem(Content: (details: ProblemDetails) => ReactNode): () => ReactNode {
  return function ScreenWithProblem() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const details = useLogbookQuery(loadProblemDetails, id);
    if (details) return <Content {...details} />;
    if (details === undefined) return <LoadingScreen title="Problem" />;
    return (
      <Screen title="Problem">
        <EmptyState
          title="This problem isn’t in your logbook"
          detail="It may have been deleted on another device."
        >
          <Button label="See your problems" onPress={() => router.dismissTo('/problems')} />
        </EmptyState>
      </Screen>
    );
  };
}
