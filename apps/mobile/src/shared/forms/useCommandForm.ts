import { ValidationError } from '@logbook/core/validation';
import { useRef } from 'react';
import {
  get,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { announce } from '@/platform/screenReader';
import { reportFailure, useWrite, type Write } from '../logbook/useCommand';
import { useDiscardGuard } from './useDiscardGuard';

interface Options<Values extends FieldValues, Result> {
  /** Read once. Render the form only when they have loaded. */
  values: DefaultValues<Values>;
  /** With `opened`, a command saves only what changed, and keeps an edit that synced in since. */
  save: (write: Write, entered: Values, opened: Values) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export interface CommandForm<Values extends FieldValues> {
  /** Read it through `useWatch` and `useController`: the React Compiler can't see `watch`. */
  form: UseFormReturn<Values>;
  submit: () => void;
  unsaved: boolean;
  /** Lets the screen close without asking, for instance after a delete. */
  release: () => void;
}

/** A form whose rules are its command's: validation errors appear beside their fields. */
export function useCommandForm<Values extends FieldValues, Result>({
  values,
  save,
  onSaved,
}: Options<Values, Result>): CommandForm<Values> {
  const write = useWrite();
  const form = useForm<Values>({ defaultValues: values });
  const { isDirty } = useFormState({ control: form.control });
  const release = useDiscardGuard(isDirty);
  const saving = useRef(false);

  const showFailure = (error: unknown): void => {
    const messages = Object.entries(error instanceof ValidationError ? error.fields : {});
    const placed = messages.filter(([path]) => get(form.getValues(), path) !== undefined);
    placed.forEach(([path, message], index) => {
      form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 });
    });
    // A phone's screen reader doesn't speak an alert by itself.
    if (placed[0]) announce(placed[0][1]);
    else reportFailure(error);
  };

  const submit = (): void => {
    if (saving.current) return;
    saving.current = true;
    form.clearErrors();
    const entered = form.getValues();
    void save(write, entered, form.formState.defaultValues as Values)
      .then((result) => {
        release();
        form.reset(entered, { keepValues: true });
        onSaved(result);
      }, showFailure)
      .finally(() => {
        saving.current = false;
      });
  };

  return { form, submit, unsaved: isDirty, release };
}
