import { setAutoEndMinutes } from '@logbook/client/settings/settings';
import { duration } from '@logbook/core/text/times';
import { MINUTE } from '@logbook/core/time';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { Button } from '@/ui/Button';
import { space } from '@/ui/theme';

export function AutoEndForm({ minutes }: { minutes: number }): ReactNode {
  const { form, submit, unsaved } = useCommandForm<{ autoEndMinutes: string }, void>({
    values: { autoEndMinutes: String(minutes) },
    save: (write, { autoEndMinutes }) => write(setAutoEndMinutes, Number(autoEndMinutes)),
    onSaved: () => undefined,
  });
  // Another device may change it while this screen is open.
  useEffect(() => {
    if (!unsaved) form.reset({ autoEndMinutes: String(minutes) });
  }, [form, minutes, unsaved]);
  return (
    <View style={styles.form}>
      <FormTextField
        form={form}
        name="autoEndMinutes"
        label="Auto-end timeout in minutes"
        hint={`A session ends by itself after ${duration(minutes * MINUTE)} without an attempt.`}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {unsaved && <Button kind="primary" label="Save" onPress={submit} />}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.sm } });
