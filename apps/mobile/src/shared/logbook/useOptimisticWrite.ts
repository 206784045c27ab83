import type { Command } from '@logbook/client/store/Logbook';
import { useState } from 'react';
import { useWrite } from './useCommand';

type Predict<State> = (state: State) => State;

/** Rejects if the command fails. */
export type OptimisticWrite<State> = (change: {
  predict: Predict<State>;
  command: Command<[], unknown>;
}) => Promise<void>;

interface Overlay<State> {
  /** The stored state before the first of the changes. Later ones hold only some of them. */
  base: State;
  changes: Predict<State>[];
  unsettled: number;
}

/**
 * Shows each change to a query's result at once, while its command waits in the logbook's queue.
 * One that fails is taken back. When none is left, the stored result shows again.
 */
export function useOptimisticWrite<State>(stored: State): [State, OptimisticWrite<State>] {
  const write = useWrite();
  const [overlay, setOverlay] = useState<Overlay<State> | null>(null);

  const settle = (failed?: Predict<State>): void =>
    setOverlay((current) => {
      if (!current || current.unsettled === 1) return null;
      const changes = current.changes.filter((predict) => predict !== failed);
      return { ...current, changes, unsettled: current.unsettled - 1 };
    });

  const writeOptimistically: OptimisticWrite<State> = ({ predict, command }) => {
    setOverlay((current) => {
      const { base, changes, unsettled } = current ?? { base: stored, changes: [], unsettled: 0 };
      return { base, changes: [...changes, predict], unsettled: unsettled + 1 };
    });
    return write(command).then(
      () => settle(),
      (error: unknown) => {
        settle(predict);
        throw error;
      },
    );
  };

  const shown = overlay?.changes.reduce((state, predict) => predict(state), overlay.base);
  return [shown ?? stored, writeOptimistically];
}
