import type { Command } from '@logbook/client/store/Logbook';
import { useQueryClient } from '@tanstack/react-query';
import { toast } from '@/ui/toast';
import { failureMessage } from './failureMessage';
import { useLogbook } from './LogbookProvider';

export type Write = <Args extends unknown[], Result>(
  command: Command<Args, Result>,
  ...args: Args
) => Promise<Result>;

export type Run = <Args extends unknown[], Result>(
  command: Command<Args, Result>,
  ...args: Args
) => Promise<{ result: Result } | null>;

export function reportFailure(error: unknown): void {
  toast({ message: failureMessage(error), error: true });
}

/** Runs a command, and resolves once what is on screen has been read again. Failures are thrown. */
export function useWrite(): Write {
  const logbook = useLogbook();
  const queryClient = useQueryClient();
  return async (command, ...args) => {
    const result = await logbook.write(command, ...args);
    // A photo that hasn't arrived is retried for ever, and must not be waited for.
    await queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: ({ options }) => !options.retry },
      { cancelRefetch: false },
    );
    return result;
  };
}

/** Like `useWrite`, but a failure is shown to the climber and gives null. */
export function useCommand(): Run {
  const write = useWrite();
  return (command, ...args) =>
    write(command, ...args).then(
      (result) => ({ result }),
      (error: unknown) => {
        reportFailure(error);
        return null;
      },
    );
}
