import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { NAME_MAX, NOTE_MAX } from '@logbook/core/entities/fields';
import { MINUTE, localDay } from '@logbook/core/time';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '@/shared/forms/FormTextField';
import { PhotoField } from '@/shared/photos/PhotoField';
import { useRecoveredForm } from '@/shared/photos/recoveredForm';
import { DateField } from '@/ui/DateField';
import { useNow } from '@/ui/useNow';
import { HoldColorFields, PinField, PositionField } from './AppearanceFields';
import { AreaField, ClimbedBeforeField, GradeField } from './ChoiceFields';
import { FormTagsField } from './FormTagsField';
import type { ProblemValues } from './problemValues';

interface ProblemFieldsProps {
  form: UseFormReturn<ProblemValues>;
  layout: GymLayout;
}

export function ProblemFields({ form, layout }: ProblemFieldsProps): ReactNode {
  const now = useNow(MINUTE);
  const setDate = useController({ control: form.control, name: 'setDate' });
  const photo = useController({ control: form.control, name: 'photo' }).field;
  const purpose = useRecoveredForm(form);
  return (
    <>
      <GradeField form={form} levels={layout.levels} />
      <AreaField form={form} layout={layout} />
      <PinField form={form} levels={layout.levels} />
      <PositionField form={form} />
      <HoldColorFields form={form} />
      <FormTextField
        form={form}
        name="label"
        label="Label"
        placeholder="Such as Big sloper"
        hint={`Optional, up to ${NAME_MAX} characters`}
      />
      <PhotoField value={photo.value} purpose={purpose} onChange={photo.onChange} />
      <FormTagsField form={form} />
      <FormTextField
        form={form}
        name="note"
        label="Note"
        multiline
        placeholder="Your beta, or what to try next"
        hint={`Optional, up to ${NOTE_MAX} characters`}
      />
      <DateField
        label="Set date"
        mode="date"
        value={parseISO(setDate.field.value).getTime()}
        latest={now}
        error={setDate.fieldState.error?.message}
        onChange={(instant) => setDate.field.onChange(localDay(instant))}
      />
      <ClimbedBeforeField form={form} />
    </>
  );
}
