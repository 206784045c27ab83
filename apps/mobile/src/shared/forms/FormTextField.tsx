import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/ui/TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  form: UseFormReturn<Values>;
  name: Path<Values>;
};

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChangeText={(text) => {
        onChange(text);
        form.clearErrors(name);
      }}
    />
  );
}
