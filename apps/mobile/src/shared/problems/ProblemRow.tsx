import type { PlacedProblem } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { ProblemChip } from './ProblemChip';

type ProblemRowProps = { of: PlacedProblem } & Omit<ListRowProps, 'title' | 'leading'>;

export function ProblemRow({ of, ...props }: ProblemRowProps): ReactNode {
  return <ListRow {...props} title={problemName(of)} leading={<ProblemChip of={of} />} />;
}
