import { loadFormerLevels, type FormerLevels } from '@logbook/client/problems/formerLevels';
import { useState, type ReactNode } from 'react';
import { LevelMappingSheet } from '@/shared/grading/LevelMappingSheet';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure } from '@/shared/logbook/useCommand';
import { useProblemActions } from './useProblemActions';

/** Unarchives problems, first asking for the new grades of any from a former grading system. */
export function useUnarchive(onUnarchived?: () => void): {
  unarchive: (ids: string[]) => void;
  question: ReactNode;
} {
  const logbook = useLogbook();
  const actions = useProblemActions();
  const [asking, setAsking] = useState<{ ids: string[]; former: FormerLevels } | null>(null);

  const finish = async (ids: string[], labelByOldLevel?: Record<string, string>): Promise<void> => {
    setAsking(null);
    if (await actions.unarchive(ids, labelByOldLevel)) onUnarchived?.();
  };
  const unarchive = (ids: string[]): void =>
    void logbook
      .read(loadFormerLevels, ids)
      .then((former) => (former ? setAsking({ ids, former }) : finish(ids)), reportFailure);

  const question = asking && (
    <LevelMappingSheet
      {...asking.former}
      explanation="This gym has changed its grading system. What goes back on the wall needs a grade of the new one."
      action="Unarchive"
      onConfirm={(labelByOldLevel) => void finish(asking.ids, labelByOldLevel)}
      onClose={() => setAsking(null)}
    />
  );
  return { unarchive, question };
}
