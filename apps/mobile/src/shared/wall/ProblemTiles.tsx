import type { ProblemHistory } from '@logbook/core/problems/history';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tile } from './Tile';

export interface WallProblemsProps {
  problems: ProblemHistory[];
  now: number;
  /** The problem that looks like the new one. */
  matchingId?: string;
  selectedId?: string;
  onPick: (history: ProblemHistory) => void;
  /** Called for a long press. */
  onHold?: (history: ProblemHistory) => void;
}

/** Problems as a grid of tiles, in the order given. */
export function ProblemTiles({
  problems,
  now,
  matchingId,
  selectedId,
  onPick,
  onHold,
}: WallProblemsProps): ReactNode {
  return (
    <View style={styles.grid}>
      {problems.map((history) => (
        <Tile
          key={history.problem.id}
          history={history}
          now={now}
          matching={history.problem.id === matchingId}
          selected={history.problem.id === selectedId || undefined}
          onPress={() => onPick(history)}
          onLongPress={onHold && (() => onHold(history))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
