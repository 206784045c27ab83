import { problemsClimbed } from '@logbook/client/history/attemptChoices';
import type { AttemptInput } from '@logbook/client/history/editAttempts';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { changedFields } from '@logbook/core/changes';
import { appearance } from '@logbook/core/problems/naming';
import { ValidationError } from '@logbook/core/validation';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { confirmDiscard } from '../forms/useDiscardGuard';
import { failureMessage } from '../logbook/failureMessage';
import { useWrite, type Write } from '../logbook/useCommand';
import { ProblemRow } from '../problems/ProblemRow';
import { AttemptTimeField } from './AttemptTimeField';
import { ProblemPicker, type ProblemChoice } from './ProblemPicker';
import { ResultFields } from './ResultFields';

interface Values extends Omit<AttemptInput, 'problem'> {
  choice: ProblemChoice | null;
}

interface AttemptFormProps {
  title: string;
  /** The attempt's session. */
  entry: SessionEntry;
  initial: Values;
  /** `changes` is the part of the input that the climber touched. */
  save: (write: Write, input: AttemptInput, changes: Partial<AttemptInput>) => Promise<unknown>;
  onDelete?: () => void;
  onClose: () => void;
}

/** A sheet with an attempt's problem, outcome, rating and time. */
export function AttemptForm({
  title,
  entry,
  initial,
  save,
  onDelete,
  onClose,
}: AttemptFormProps): ReactNode {
  const write = useWrite();
  const largeText = useLargeText();
  const [changes, setChanges] = useState<Partial<Values>>({});
  const [picking, setPicking] = useState(false);
  const [failure, setFailure] = useState<{ time?: string; other?: string }>({});
  const saving = useRef(false);
  const { choice, ...fields } = { ...initial, ...changes };

  const change = (more: Partial<Values>): void => {
    setChanges({ ...changes, ...more });
    setFailure({});
  };
  const close = async (): Promise<void> => {
    if (Object.keys(changes).length === 0 || (await confirmDiscard())) onClose();
  };

  if (picking || !choice) {
    return (
      <Sheet title="Which problem?" onClose={() => (choice ? setPicking(false) : onClose())}>
        <ProblemPicker
          gymId={entry.session.gymId}
          at={entry.startedAt}
          climbed={problemsClimbed(entry.goes)}
          onPick={(picked) => {
            change({ choice: picked });
            setPicking(false);
          }}
        />
      </Sheet>
    );
  }

  const submit = (): void => {
    if (saving.current) return;
    saving.current = true;
    const input = { ...fields, problem: choice.target };
    const touched = changedFields({ ...initial, problem: initial.choice?.target ?? '' }, input);
    // A toast would be hidden behind the sheet, so a failure is shown in it.
    save(write, input, touched).then(onClose, (error: unknown) => {
      saving.current = false;
      const time = error instanceof ValidationError ? error.fields.at : undefined;
      setFailure(time ? { time } : { other: failureMessage(error) });
    });
  };

  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={
        <>
          {failure.other !== undefined && (
            <Text variant="caption" tone="danger" role="alert">
              {failure.other}
            </Text>
          )}
          <Button large kind="primary" label="Save" onPress={submit} />
        </>
      }
    >
      <ProblemRow
        of={choice.placed}
        detail={appearance(choice.placed.problem)}
        action={
          largeText ? (
            <IconButton icon={Pencil} label="Change problem" onPress={() => setPicking(true)} />
          ) : (
            <Button label="Change" aria-label="Change problem" onPress={() => setPicking(true)} />
          )
        }
      />
      <ResultFields {...fields} onChange={change} />
      <AttemptTimeField
        summary={entry}
        value={fields.at}
        error={failure.time}
        onChange={(at) => change({ at })}
      />
      {onDelete && <Button kind="danger" label="Delete attempt" onPress={onDelete} />}
    </Sheet>
  );
}
