import type { NoLevel } from '@logbook/core/progress/level/level';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Panel, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { GradeFigures } from './GradeFigures';
import { noLevelWords } from './levelWords';

interface NoLevelCardProps {
  level: NoLevel;
  /** Given if there are earlier sessions. */
  onAllTime?: () => void;
}

/** Why there is no level, and what can be said without one. */
export function NoLevelCard({ level, onAllTime }: NoLevelCardProps): ReactNode {
  const { sentence, why } = noLevelWords(level);
  const figures = level.hardestSends.map(({ grade, counts }) => ({
    name: plural(counts.sends, 'send'),
    grade,
  }));
  return (
    <Panel role="group" aria-label="Your level">
      <Text variant="title" role="heading" aria-level={2}>
        {sentence}
      </Text>
      <Text variant="caption" tone="muted">
        {why}
      </Text>
      {figures.length > 0 && (
        <Section title="Hardest recent sends">
          <GradeFigures figures={figures} />
        </Section>
      )}
      {onAllTime && !level.sendsOnly && (
        <Button label="Show earlier sessions" onPress={onAllTime} />
      )}
    </Panel>
  );
}
