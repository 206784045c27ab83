import type { ReactNode } from 'react';
import { SearchField as Field } from '@/ui/SearchField';
import type { TextFieldProps } from '@/ui/TextField';

export function SearchField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'autoFocus'>,
): ReactNode {
  return <Field {...props} label="Search problems" placeholder="Search label, note, tag or area" />;
}
