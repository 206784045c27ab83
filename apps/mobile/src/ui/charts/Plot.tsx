import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import Svg from 'react-native-svg';
import { trackPress, type PressPoint } from '@/platform/trackPress';
import { verticalScrollOnly } from '@/platform/verticalScrollOnly';
import { radius, space } from '../theme';
import { useStableCallback } from '../useStableCallback';
import { nearest, type Spot } from './geometry';
import { Labels, type Label } from './labels';

/** What a chart is handed by its card. */
export interface Frame {
  label: string;
  width: number;
  selected: number | null;
  /** The point that the first key press selects. */
  entry: number;
  valueText: string;
  select: (index: number) => void;
  /** Follows the selected point to where it leads. */
  open: () => void;
  /** Scrolls to a height in the plot, if it is out of sight. */
  reveal: (plot: HostInstance, y: number) => void;
}

interface PlotProps {
  frame: Frame;
  height: number;
  /** Where each point is drawn. */
  spots: Spot[];
  /** How much a touch's height counts in finding its point. */
  verticalWeight?: number;
  labels: Label[];
  children: ReactNode;
}

const SCRUB_DISTANCE = 8;

/**
 * A drawing that is one large slider, so no point is too small to reach: a tap or a sideways drag
 * selects the nearest, and keys and screen-reader gestures step through them all.
 */
export function Plot({
  frame,
  height,
  spots,
  verticalWeight = 1,
  labels,
  children,
}: PlotProps): ReactNode {
  const { selected, entry, select, open, reveal } = frame;
  const plot = useRef<HostInstance>(null);
  const touchDown = useRef<Spot>({ x: 0, y: 0 });
  const last = spots.length - 1;
  const chosenY = spots[selected ?? -1]?.y;
  useEffect(() => {
    if (plot.current && chosenY !== undefined) reveal(plot.current, chosenY);
  }, [chosenY, reveal]);

  function step(by: number): void {
    const jump = Math.abs(by) >= spots.length;
    select(selected === null && !jump ? entry : Math.max(0, Math.min(last, (selected ?? 0) + by)));
  }

  const selectAt = (point: PressPoint): void => select(nearest(spots, point, verticalWeight));
  const onStart = useStableCallback(({ pageX, pageY }: PressPoint) => {
    touchDown.current = { x: pageX, y: pageY };
  });
  const onMove = useStableCallback((point: PressPoint) => {
    const across = Math.abs(point.pageX - touchDown.current.x);
    const along = Math.abs(point.pageY - touchDown.current.y);
    if (across > Math.max(along, SCRUB_DISTANCE)) selectAt(point);
  });

  const page = Math.ceil(spots.length / 20);
  const stepsByKey: Record<string, number> = {
    ArrowLeft: -1,
    ArrowUp: -1,
    ArrowRight: 1,
    ArrowDown: 1,
    PageUp: -page,
    PageDown: page,
    Home: -spots.length,
    End: spots.length,
  };

  return (
    <View
      ref={plot}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={frame.label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={selected ?? entry}
      aria-valuetext={frame.valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'activate' ? open() : step(actionName === 'increment' ? 1 : -1)
      }
      onKeyDown={(event) => {
        if (event.nativeEvent.key === 'Enter') {
          event.preventDefault();
          open();
        }
        const by = stepsByKey[event.nativeEvent.key];
        if (by === undefined) return;
        event.preventDefault();
        step(by);
      }}
      {...trackPress({ onStart, onMove, onLift: selectAt })}
      style={[styles.plot, verticalScrollOnly, { height }]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg width={frame.width} height={height}>
          {children}
        </Svg>
        <Labels labels={labels} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: radius.sm, cursor: 'pointer', outlineOffset: space.xs },
  // A touch's location is measured from the view that it lands on, which must be the plot.
  drawing: { pointerEvents: 'none' },
});
