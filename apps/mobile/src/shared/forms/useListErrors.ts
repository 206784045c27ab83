import { useEffect } from 'react';
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

interface ListSchema {
  safeParse(list: unknown): { error?: { issues: { path: PropertyKey[]; message: string }[] } };
}

/**
 * Checks a list's errors again whenever it changes, since an edit to one row can mend another.
 * It raises no new error: those wait for Save.
 */
export function useListErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: Path<Values>,
  schema: ListSchema,
): void {
  const list = useWatch({ control: form.control, name });
  useEffect(() => {
    if (!form.getFieldState(name).error) return;
    const remaining = (schema.safeParse(list).error?.issues ?? [])
      .map(({ path, message }) => ({ field: [name, ...path].join('.') as Path<Values>, message }))
      .filter(({ field, message }) => form.getFieldState(field).error?.message === message);
    form.clearErrors(name);
    for (const { field, message } of remaining) form.setError(field, { message });
  }, [form, name, schema, list]);
}
