import { tagProblems, untagProblems } from '@logbook/client/problems/tags';
import type { Problem } from '@logbook/core/entities/entities';
import { parseTags, tagsOnAll } from '@logbook/core/problems/tags';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TagsField } from '../TagsField';

/** Adds tags to several problems, or removes those that they share, as each is tapped. */
export function TagSheet({
  problems,
  onClose,
}: {
  problems: Problem[];
  onClose: () => void;
}): ReactNode {
  const write = useWrite();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const ids = problems.map(({ id }) => id);
  const showFailure = (failure: unknown): void => setError(failureMessage(failure));
  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };
  const add = async (text: string): Promise<void> => {
    const tags = parseTags(text);
    if (tags.length > 0) await write(tagProblems, ids, ...tags);
    setTyped((latest) => (latest === typed ? '' : latest));
  };
  const close = async (): Promise<void> => {
    if (typed.trim() === '' || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={`Tag ${plural(problems.length, 'problem')}`}
      onClose={() => void close()}
      footer={
        <Button
          large
          kind="primary"
          label="Save"
          onPress={() => void add(typed).then(onClose, showFailure)}
        />
      }
    >
      <TagsField
        tags={tagsOnAll(problems)}
        typed={typed}
        error={error}
        onType={type}
        onAdd={(text) => void add(text).catch(showFailure)}
        onRemove={(tag) => void write(untagProblems, ids, tag).catch(showFailure)}
      />
    </Sheet>
  );
}
