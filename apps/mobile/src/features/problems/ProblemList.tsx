import type { ProblemHistory } from '@logbook/core/problems/history';
import type { ReactNode } from 'react';
import { LongList, type LongListProps } from '@/ui/LongList';

interface ProblemListProps extends Omit<LongListProps<ProblemHistory>, 'data'> {
  problems: ProblemHistory[];
}

export function ProblemList({ problems, ...props }: ProblemListProps): ReactNode {
  return <LongList {...props} data={problems} keyExtractor={({ problem }) => problem.id} />;
}
