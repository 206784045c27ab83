import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { space } from '@/ui/theme';

export function SearchField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'autoFocus'>,
): ReactNode {
  return (
    <View style={styles.field}>
      <TextField
        {...props}
        hideLabel
        label="Search problems"
        placeholder="Search label, note, tag or area"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
