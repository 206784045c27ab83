import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, problemName } from '@logbook/core/problems/naming';
import { sendStatus } from '@logbook/core/problems/status';
import { plural } from '@logbook/core/text/plural';
import { statusNames } from '@logbook/core/views/conditions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { CheckBox } from '@/ui/CheckRow';
import { useLargeText } from '@/ui/textScale';
import { SendStatus } from '../SendStatus';
import { drawnHolds, fullDetail, shortDetail } from '../wording';

interface ListedProblemProps {
  history: ProblemHistory;
  now: number;
  /** Undefined unless problems are being selected. */
  checked?: boolean;
  onToggle: () => void;
}

/** One row serves in both modes: a new one would take the end of a long press for a tap. */
export function ListedProblem({ history, now, checked, onToggle }: ListedProblemProps): ReactNode {
  const { problem, stats } = history;
  const large = useLargeText();
  if (checked !== undefined) {
    return (
      <ProblemRow
        of={history}
        role="checkbox"
        aria-checked={checked}
        detail={fullDetail(history, now)}
        trailing={<CheckBox checked={checked} />}
        onPress={onToggle}
        onLongPress={onToggle}
      />
    );
  }
  const detail = shortDetail(history, now);
  const stars = stats.bestQuality !== null && plural(stats.bestQuality, 'star');
  const result = dotted(
    statusNames[sendStatus(stats)],
    stars && (stats.sent ? stars : `Best go ${stars}`),
  );
  return (
    <ProblemRow
      of={history}
      testID="problem-row"
      detail={large ? `${detail}\n${result}` : detail}
      trailing={!large && <SendStatus stats={stats} />}
      aria-label={dotted(problemName(history), detail, result, drawnHolds(history))}
      onPress={() => router.navigate(`/problem/${problem.id}`)}
      onLongPress={onToggle}
    />
  );
}
