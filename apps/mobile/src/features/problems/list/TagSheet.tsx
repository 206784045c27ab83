import { tagProblems, untagProblems } from '@logbook/client/problems/tags';
import type { Problem } from '@logbook/core/entities/entities';
import { distinctTags, parseTags, tagsOnAll, withoutTag } from '@logbook/core/problems/tags';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/shared/forms/FormSheet';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { useWrite } from '@/shared/logbook/useCommand';
import { TagsField } from '../TagsField';

/** Adds tags to several problems, and removes those that they share. Only Save writes. */
export function TagSheet({
  problems,
  onClose,
}: {
  problems: Problem[];
  onClose: () => void;
}): ReactNode {
  const write = useWrite();
  const [opened] = useState(() => tagsOnAll(problems));
  const [tags, setTags] = useState(opened);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const ids = problems.map(({ id }) => id);
  const added = tags.filter((tag) => !opened.includes(tag));
  const removed = opened.filter((tag) => !tags.includes(tag));

  const showFailure = (failure: unknown): void => setError(failureMessage(failure));
  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };
  const add = (text: string): void => {
    try {
      setTags(distinctTags([...tags, ...parseTags(text)]));
      type('');
    } catch (failure) {
      showFailure(failure);
    }
  };
  const save = (): void =>
    void write(async (tx) => {
      for (const tag of removed) await untagProblems(tx, ids, tag);
      await tagProblems(tx, ids, ...added, ...parseTags(typed));
    }).then(onClose, showFailure);
  return (
    <FormSheet
      title={`Tag ${plural(problems.length, 'problem')}`}
      unsaved={added.length + removed.length > 0 || typed.trim() !== ''}
      onSave={save}
      onClose={onClose}
    >
      <TagsField
        tags={tags}
        typed={typed}
        error={error}
        onType={type}
        onAdd={add}
        onRemove={(tag) => setTags(withoutTag(tags, tag))}
      />
    </FormSheet>
  );
}
