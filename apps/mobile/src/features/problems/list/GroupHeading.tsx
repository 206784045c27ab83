import type { ListGroup } from '@logbook/core/views/listGroups';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

const titles: Record<ListGroup, string> = { gone: 'Probably gone', dismissed: 'Not for me' };

/** Above the first of the rows that end the list. */
export function GroupHeading({ group }: { group: ListGroup | undefined }): ReactNode {
  if (!group) return null;
  return (
    <View style={styles.heading}>
      <Text variant="caption" tone="muted" role="heading" aria-level={2} style={styles.title}>
        {titles[group]}
      </Text>
      {group === 'gone' && (
        <Button label="Still up?" onPress={() => router.navigate('/still-up')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xl, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontWeight: '600' },
});
