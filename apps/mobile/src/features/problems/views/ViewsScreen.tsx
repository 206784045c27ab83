import type { GymLayout } from '@logbook/client/gyms/currentGym';
import {
  addStartingPoint,
  loadViews,
  renameView,
  reorderViews,
} from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import { MAX_VIEWS } from '@logbook/core/views/definition';
import { unusedStartingPoints } from '@logbook/core/views/startingPoints';
import { isOfferedIn } from '@logbook/core/views/view';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { TextSheet } from '@/shared/forms/TextSheet';
import { withGym } from '@/shared/gyms/currentGym';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ListRow } from '@/ui/ListRow';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SortableList } from '@/ui/SortableList';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';
import { ViewMenu } from './ViewMenu';
import { OtherGymViewRow, ViewRow } from './ViewRow';

function Views({ layout }: { layout: GymLayout }): ReactNode {
  const run = useCommand();
  const { ink } = useColors();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const views = useLogbookQuery(loadViews);
  const [openId, setOpenId] = useState<string | null>(null);
  const [renaming, setRenaming] = useState<SavedView | null>(null);
  if (!views) return <LoadingScreen title="Views" />;

  const gymId = layout.gym.id;
  const offered = views.filter((view) => isOfferedIn(gymId, view));
  const elsewhere = views.filter((view) => !isOfferedIn(gymId, view));
  const starts = unusedStartingPoints(offered);
  const open = views.find(({ id }) => id === openId);
  return (
    <Screen title="Views" scroll={false}>
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <Text tone="muted">
          To make a view, filter or sort Problems and tap “Save as view”. You have {views.length} of{' '}
          {MAX_VIEWS}.
        </Text>
        {offered.length > 0 && (
          <Section title={`At ${layout.gym.name}`}>
            <SortableList
              items={offered}
              keyOf={({ id }) => id}
              renderRow={(view) => (
                <ViewRow saved={view} layout={layout} onPress={() => setOpenId(view.id)} />
              )}
              scroller={scroller}
              onMove={(_from, _to, reordered) =>
                void run(
                  reorderViews,
                  reordered.map(({ id }) => id),
                )
              }
            />
          </Section>
        )}
        {starts.length > 0 && (
          <Section title="Starting points">
            {starts.map((start) => (
              <ListRow
                key={start.name}
                title={start.name}
                detail={start.about}
                aria-label={`Add view ${start.name}: ${start.about}`}
                trailing={<Plus aria-hidden size={20} color={ink} />}
                onPress={() => void run(addStartingPoint, gymId, start)}
              />
            ))}
          </Section>
        )}
        {elsewhere.length > 0 && (
          <Section title="At other gyms">
            {elsewhere.map((view) => (
              <OtherGymViewRow key={view.id} saved={view} onPress={() => setOpenId(view.id)} />
            ))}
          </Section>
        )}
      </Animated.ScrollView>
      {open && (
        <ViewMenu
          saved={open}
          offered={offered}
          gymId={gymId}
          onRename={() => setRenaming(open)}
          onClose={() => setOpenId(null)}
        />
      )}
      {renaming && (
        <TextSheet
          title="Rename view"
          label="View name"
          stored={renaming.name}
          save={(write, name) => write(renameView, renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
    </Screen>
  );
}

export const ViewsScreen = withGym(Views);

const styles = StyleSheet.create({ content: { padding: space.lg, paddingTop: 0, gap: space.xl } });
