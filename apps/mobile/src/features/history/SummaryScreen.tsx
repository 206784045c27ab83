import { loadSummary } from '@logbook/client/history/summaries';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterSessionNotice } from '@/shared/install/AfterSessionNotice';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { SessionBody } from './SessionBody';
import { SessionMissing } from './SessionMissing';

/** What a climber sees when a session ends. */
export function SummaryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useLogbookQuery(loadSummary, id);
  return (
    <Screen
      footer={
        <>
          <AfterSessionNotice />
          <Button large kind="primary" label="Done" onPress={goHome} />
        </>
      }
    >
      {review ? (
        <View style={styles.summary}>
          <SessionBody review={review} />
        </View>
      ) : (
        <SessionMissing loading={review === undefined} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: space.lg, gap: space.xl } });
