import { compareIds, sorted } from '@logbook/core/collections';
import { swatchHex } from '@logbook/core/grades/swatches';
import { dotted } from '@logbook/core/problems/naming';
import { spreadOut, type Point, type Size } from '@logbook/core/wall/pins';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { TARGET, radius } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { PinMark } from './PinMark';
import type { WallProblemsProps } from './ProblemTiles';
import { MATCHING, pinName } from './tileWords';

const CENTRE = { x: TARGET / 2, y: TARGET / 2 };

interface PinsProps extends WallProblemsProps {
  /** The size of the photo on screen. */
  size: Size;
  /** Pins of other grades are drawn smaller. */
  levelId?: string | null;
  /** Wraps a pin's button, given its problem and where its centre is drawn. */
  wrap?: (button: ReactNode, problemId: string, at: Point) => ReactNode;
}

/** Pinned problems over their photo. Pins that would overlap stand aside, on a line to their spot. */
export function Pins({
  problems,
  now,
  matchingId,
  selectedId,
  onPick,
  onHold,
  size,
  levelId,
  wrap = (button) => button,
}: PinsProps): ReactNode {
  // Oldest first, so that neither a new pin nor another order moves those that are there.
  const pinned = sorted(problems, (a, b) => compareIds(a.problem, b.problem)).flatMap((history) => {
    const { pin } = history;
    return pin ? { history, spot: { x: pin.x * size.width, y: pin.y * size.height } } : [];
  });
  const spots = pinned.map(({ spot }) => spot);
  const places = spreadOut(spots, size, TARGET);
  const pins = pinned.map((each, index) => ({ ...each, at: places[index] ?? each.spot }));
  return (
    <>
      <View aria-hidden style={styles.lines}>
        <Svg {...size}>
          {pins.map(({ history: { problem, level }, spot, at }) => (
            <Fragment key={problem.id}>
              <Line x1={spot.x} y1={spot.y} x2={at.x} y2={at.y} stroke="#FFFFFF" strokeWidth={2} />
              <Circle cx={spot.x} cy={spot.y} r={4} fill={level.colorHex} stroke="#FFFFFF" />
            </Fragment>
          ))}
        </Svg>
      </View>
      {pins.map(({ history, at }) => {
        const { problem, level, stats } = history;
        const [matching, selected] = [problem.id === matchingId, problem.id === selectedId];
        const button = (
          <Touchable
            testID="wall-pin"
            aria-label={dotted(pinName(history, now), matching && MATCHING)}
            selected={selected || undefined}
            onPress={() => onPick(history)}
            onLongPress={onHold && (() => onHold(history))}
            style={styles.target}
          >
            <PinMark
              at={CENTRE}
              color={level.colorHex}
              holdColor={swatchHex(problem.holdColor)}
              size={(levelId ?? level.id) === level.id ? 40 : 32}
              icon={stats.sent ? Check : undefined}
              count={stats.attemptCount}
              ringed={matching || selected}
            />
          </Touchable>
        );
        return (
          <View
            key={problem.id}
            style={[styles.place, { left: at.x - CENTRE.x, top: at.y - CENTRE.y }]}
          >
            {wrap(button, problem.id, at)}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  place: { position: 'absolute' },
  target: { width: TARGET, height: TARGET, borderRadius: radius.pill },
});
