import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { swatches } from '@logbook/core/grades/swatches';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { MINUTE } from '@logbook/core/time';
import { pinOn, type PinFields } from '@logbook/core/wall/pins';
import { matchingProblem, wallOrder, type Wall, type WallDraft } from '@logbook/core/wall/wall';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { verticalScrollOnly } from '@/platform/verticalScrollOnly';
import { Text } from '@/ui/Text';
import { TARGET, space } from '@/ui/theme';
import { useNow } from '@/ui/useNow';
import { PinBoard } from './PinBoard';
import { Pins } from './Pins';
import { ProblemTiles } from './ProblemTiles';
import { useWallPhoto } from './useWallPhoto';
import { WallFoot } from './WallFoot';

/** On a lower photo the pins would hide the holds, so the wall scrolls instead. */
const MIN_PHOTO_HEIGHT = 220;

interface WallViewProps {
  layout: GymLayout;
  /** Undefined, or another area's, while it is being read. */
  wall: Wall | undefined;
  draft: WallDraft;
  onPick: (history: ProblemHistory) => void;
  onChange: (pin: PinFields) => void;
}

function WallContent({
  layout,
  wall,
  draft,
  height,
  onPick,
  onChange,
}: WallViewProps & { wall: Wall; height: number }): ReactNode {
  const now = useNow(MINUTE);
  const photo = useWallPhoto(wall);
  const levelId = draft.gradeLevelId ?? null;
  const match = matchingProblem(wall, draft);
  // A match comes out of the fold, behind the others so that no tile moves.
  const unfolded = wall.older.filter((history) => history === match);
  const folded = wallOrder(wall.older, levelId).filter((history) => history !== match);
  const shown = [...wallOrder(wall.up, levelId), ...unfolded];
  const pinned = shown.filter(({ problem }) => pinOn(photo, problem));
  const tiles = shown.filter((history) => !pinned.includes(history));
  const movePin = ({ problem }: ProblemHistory): void =>
    router.navigate(`/wall/${wall.areaId}?problem=${problem.id}`);
  const choice = {
    now,
    matchingId: match?.problem.id,
    onPick,
    onHold: photo ? movePin : undefined,
  };
  const rowsBelow = 1 + Number(tiles.length > 0) + Number(wall.olderCount > 0);

  return (
    <ScrollView style={verticalScrollOnly} contentContainerStyle={styles.grow}>
      {photo && (
        <PinBoard
          photo={photo}
          maxHeight={Math.max(MIN_PHOTO_HEIGHT, height - rowsBelow * (TARGET + space.xs))}
          label="Pin it on the wall"
          pin={pinOn(photo, draft)}
          pinColor={layout.levels.find(({ id }) => id === levelId)?.colorHex ?? swatches.Grey}
          onPlace={onChange}
        >
          {(size) => <Pins {...choice} problems={pinned} size={size} levelId={levelId} />}
        </PinBoard>
      )}
      <View style={[styles.grow, styles.below, tiles.length > 0 && styles.aboveTiles]}>
        <ProblemTiles {...choice} problems={tiles} />
        {!photo && shown.length === 0 && (
          <Text variant="caption" tone="muted" style={styles.empty}>
            {wall.areaId === null && layout.areas.length > 0
              ? 'Tap an area to see what is up there.'
              : 'What you log here shows as a tile next time.'}
          </Text>
        )}
        <WallFoot wall={wall} now={now} foldedCount={wall.olderCount - unfolded.length}>
          <ProblemTiles {...choice} problems={folded} />
        </WallFoot>
      </View>
    </ScrollView>
  );
}

/** What is up where a new problem is: pins on the area's photo, and tiles. It fills its parent. */
export function WallView({ wall, ...props }: WallViewProps): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      testID="wall"
      style={styles.frame}
      // A screen that is out of sight measures zero.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {wall?.areaId === (props.draft.areaId ?? null) && (
        <View style={StyleSheet.absoluteFill}>
          <WallContent key={wall.areaId} {...props} wall={wall} height={height} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, minHeight: 1.5 * TARGET },
  grow: { flexGrow: 1 },
  below: { paddingHorizontal: space.xs },
  aboveTiles: { paddingTop: space.xs + 2 },
  empty: { padding: space.sm, paddingTop: space.lg },
});
