import { setPhoto } from '@logbook/client/photos/problemPhoto';
import type { PlacedProblem } from '@logbook/core/problems/history';
import type { ReactNode } from 'react';
import { useCommand } from '../logbook/useCommand';
import { PhotoSheet } from './PhotoSheet';

interface ProblemPhotoSheetProps {
  of: PlacedProblem;
  onClose: () => void;
}

/** Changes a stored problem's photo at once. */
export function ProblemPhotoSheet({ of, onClose }: ProblemPhotoSheetProps): ReactNode {
  const run = useCommand();
  return (
    <PhotoSheet
      hasPhoto={Boolean(of.photoId)}
      purpose={() => ({ kind: 'problem', problemId: of.problem.id })}
      onChange={(files) => void run(setPhoto, of.problem.id, files)}
      onClose={onClose}
    />
  );
}
