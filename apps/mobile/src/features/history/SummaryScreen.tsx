import { loadSummary } from '@logbook/client/history/summaries';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { Highlights } from './Highlights';
import { Overview } from './Overview';
import { SessionMissing } from './SessionMissing';

/** What a climber sees when a session ends. */
export function SummaryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useLogbookQuery(loadSummary, id);
  return (
    <Screen footer={<Button large kind="primary" label="Done" onPress={goHome} />}>
      {review ? (
        <View style={styles.summary}>
          <Overview review={review} />
          <Highlights leading highlights={review.highlights} />
          <Button
            kind="quiet"
            icon={Pencil}
            label="Edit attempts"
            onPress={() => router.navigate(`/session/${id}?show=attempts`)}
          />
        </View>
      ) : (
        <SessionMissing loading={review === undefined} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: space.xl, gap: space.xl } });
