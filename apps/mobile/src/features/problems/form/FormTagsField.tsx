import { distinctTags, parseTags, withoutTag } from '@logbook/core/problems/tags';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { TagsField } from '../TagsField';
import type { ProblemValues } from './problemValues';

export function FormTagsField({ form }: { form: UseFormReturn<ProblemValues> }): ReactNode {
  const tags = useController({ control: form.control, name: 'tags' });
  const newTag = useController({ control: form.control, name: 'newTag' });
  const type = (text: string): void => {
    newTag.field.onChange(text);
    form.clearErrors(['tags', 'newTag']);
  };
  const add = (text: string): void => {
    try {
      tags.field.onChange(distinctTags([...tags.field.value, ...parseTags(text)]));
      type('');
    } catch (error) {
      form.setError('newTag', { message: failureMessage(error) });
    }
  };
  return (
    <TagsField
      tags={tags.field.value}
      typed={newTag.field.value}
      error={newTag.fieldState.error?.message ?? tags.fieldState.error?.message}
      onType={type}
      onAdd={add}
      onRemove={(tag) => {
        tags.field.onChange(withoutTag(tags.field.value, tag));
        form.clearErrors('tags');
      }}
    />
  );
}
