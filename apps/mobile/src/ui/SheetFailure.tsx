import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';
import { useShownFailure } from './toast';

/** A sheet covers the toast, so it repeats a failure that comes while it is open. */
export function SheetFailure(): ReactNode {
  const message = useShownFailure();
  const [earlier, setEarlier] = useState(message);
  if (message === null && earlier !== null) setEarlier(null);
  if (message === null || message === earlier) return null;
  return (
    <Text variant="label" tone="danger" role="alert" style={styles.failure}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
