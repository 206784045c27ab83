import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { editProblem } from '@logbook/client/problems/editProblem';
import { loadWall } from '@logbook/client/wall/loadWall';
import { setWallPhoto } from '@logbook/client/wall/wallPhoto';
import type { WallPhoto } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { MINUTE } from '@logbook/core/time';
import { NO_PIN, pinFields, pinOn, type PinFields } from '@logbook/core/wall/pins';
import { wallOrder, type Wall } from '@logbook/core/wall/wall';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { withGym } from '@/shared/gyms/currentGym';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { PinBoard } from '@/shared/wall/PinBoard';
import { Pins } from '@/shared/wall/Pins';
import { ProblemTiles } from '@/shared/wall/ProblemTiles';
import { tileTitle } from '@/shared/wall/tileWords';
import { WallPhotoSheet } from '@/shared/wall/WallPhotoSheet';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TARGET, space } from '@/ui/theme';
import { useNow } from '@/ui/useNow';
import { DraggablePin } from './DraggablePin';

/** The most of the window's height that the photo takes. */
const PHOTO_SHARE = 0.6;

function PinEditor({ wall, photo }: { wall: Wall; photo: WallPhoto }): ReactNode {
  const run = useCommand();
  const now = useNow(MINUTE);
  const { height } = useWindowDimensions();
  const askedId = useLocalSearchParams<{ problem?: string }>().problem;
  const [selectedId, setSelectedId] = useState(askedId);
  const problems = [...wall.up, ...wall.older.filter(({ problem }) => problem.id === askedId)];
  const selected = problems.find(({ problem }) => problem.id === selectedId);
  const pinned = problems.filter(({ problem }) => pinOn(photo, problem));
  const tiles = wallOrder(problems, null).filter((history) => !pinned.includes(history));

  const onPick = ({ problem: { id } }: ProblemHistory): void =>
    setSelectedId(id === selectedId ? undefined : id);
  const move = async (problemId: string | undefined, pin: PinFields): Promise<unknown> =>
    problemId !== undefined && run(editProblem, problemId, pin);
  const choice = { now, selectedId, onPick };
  return (
    <View>
      <View style={styles.edgeToEdge}>
        <PinBoard
          photo={photo}
          maxHeight={PHOTO_SHARE * height}
          label="Move the chosen pin"
          pin={selected?.pin}
          onPlace={(pin) => void move(selected?.problem.id, pin)}
        >
          {(size) => (
            <Pins
              {...choice}
              problems={pinned}
              size={size}
              wrap={(button, problemId, at) => (
                <DraggablePin
                  key={`${at.x} ${at.y}`}
                  onDrop={(by) => {
                    const [x, y] = [(at.x + by.x) / size.width, (at.y + by.y) / size.height];
                    return move(problemId, pinFields({ photo, x, y }));
                  }}
                >
                  {button}
                </DraggablePin>
              )}
            />
          )}
        </PinBoard>
      </View>
      <View style={styles.hint}>
        <Text variant="label" aria-live="polite" style={styles.hintText}>
          {selected
            ? `Tap where ${tileTitle(selected)} is.`
            : 'Drag a pin, or tap a problem and then where it is.'}
        </Text>
        {selected?.pin && (
          <Button kind="quiet" label="Remove pin" onPress={() => void move(selectedId, NO_PIN)} />
        )}
      </View>
      {tiles.length > 0 && (
        <Section title="Not pinned">
          <ProblemTiles {...choice} problems={tiles} />
        </Section>
      )}
    </View>
  );
}

function WallPhotoPage({ layout }: { layout: GymLayout }): ReactNode {
  const run = useCommand();
  const { id } = useLocalSearchParams<{ id: string }>();
  const wall = useLogbookQuery(loadWall, layout.gym.id, id);
  const [photographing, setPhotographing] = useState(false);
  const area = layout.areas.find((each) => each.id === id);
  if (!area) {
    return (
      <Screen title="Wall">
        <EmptyState title="This gym has no such area" detail="It may have been deleted." />
      </Screen>
    );
  }
  const photo = wall?.photo;
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Remove the photo?',
      message: 'Its pins go with it. The problems stay, as tiles.',
      action: 'Remove',
      danger: true,
    });
    if (agreed && (await run(setWallPhoto, id, null))) goBack();
  };
  return (
    <Screen
      title={area.name}
      actions={
        <>
          <IconButton icon={Camera} label="New photo" onPress={() => setPhotographing(true)} />
          {photo && <IconButton icon={Trash} label="Remove photo" onPress={() => void remove()} />}
        </>
      }
      footer={photo && <Button large kind="primary" label="Done" onPress={goBack} />}
    >
      {!wall && <Loading />}
      {wall?.photo && <PinEditor wall={wall} photo={wall.photo} />}
      {photo === null && (
        <EmptyState icon={Camera} title="No photo" detail="Tap the camera above to add one." />
      )}
      {photographing && (
        <WallPhotoSheet
          areaId={id}
          replacing={Boolean(photo)}
          onClose={() => setPhotographing(false)}
        />
      )}
    </Screen>
  );
}

/** An area's photo, on which its problems are pinned and their pins moved. */
export const WallPhotoScreen = withGym(WallPhotoPage);

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.lg },
  hint: { minHeight: TARGET + space.lg, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hintText: { flex: 1 },
});
