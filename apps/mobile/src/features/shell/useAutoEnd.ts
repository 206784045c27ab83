import {
  autoEndSessions,
  loadUnseenSummary,
  markSummarySeen,
} from '@logbook/client/sessions/endSession';
import { loadOpenSession } from '@logbook/client/sessions/openSession';
import { MINUTE } from '@logbook/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';

/** Ends a lapsed session at start, on return to the foreground and at its deadline. */
export function useAutoEnd(): void {
  const run = useCommand();
  const queryClient = useQueryClient();
  const deadline = useLogbookQuery(loadOpenSession)?.deadline;
  const check = useEffectEvent(async () => {
    await run(autoEndSessions);
    // Another device's session lapses without a write here, and must still leave the header.
    if (deadline !== undefined && Date.now() >= deadline) await queryClient.invalidateQueries();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (deadline === undefined) {
      void check();
      return;
    }
    // Timers stall while a device sleeps, so the clock is read again at least once a minute.
    const timer = setInterval(
      () => void check(),
      Math.min(MINUTE, Math.max(1000, deadline - Date.now() + 50)),
    );
    return () => clearInterval(timer);
  }, [deadline]);
}

/** Shows the summary of a session that ended by itself, once, and never over a running session. */
export function useUnseenSummary(): void {
  const run = useCommand();
  const sessionId = useLogbookQuery(loadUnseenSummary);
  const onClimb = usePathname() === '/';
  const show = useEffectEvent(async (id: string) => {
    if (await run(markSummarySeen)) router.navigate(`/summary/${id}`);
  });
  useEffect(() => {
    if (sessionId && onClimb) void show(sessionId);
  }, [sessionId, onClimb]);
}
