import type { ProblemHistory } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import type { ReactNode } from 'react';
import { ProblemChip } from '@/shared/problems/ProblemChip';
import { CheckRow } from '@/ui/CheckRow';
import { fullDetail } from './wording';

interface ProblemCheckRowProps {
  history: ProblemHistory;
  now: number;
  checked: boolean;
  onToggle: (id: string) => void;
}

export function ProblemCheckRow({
  history,
  now,
  checked,
  onToggle,
}: ProblemCheckRowProps): ReactNode {
  return (
    <CheckRow
      title={problemName(history)}
      detail={fullDetail(history, now)}
      leading={<ProblemChip of={history} />}
      checked={checked}
      onChange={() => onToggle(history.problem.id)}
    />
  );
}
