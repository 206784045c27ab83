import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';
import { space } from './theme';

/** A field above a list. It brings its own side margins. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <TextField
        {...props}
        hideLabel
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
