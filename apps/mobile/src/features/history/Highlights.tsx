import { dotted, holdsName } from '@logbook/core/problems/naming';
import { effort } from '@logbook/core/sessions/headline';
import type { Highlight } from '@logbook/core/sessions/highlights';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { Section } from '@/ui/Section';
import { Rating } from '@/ui/Stars';
import { useLargeText } from '@/ui/textScale';
import { useColors } from '@/ui/theme';
import { RowEnd } from './RowEnd';
import { useRowsInSight } from './useRowsInSight';

const lists = [
  { kind: 'flash', title: 'Flashes', testID: 'flashes' },
  { kind: 'firstSend', title: 'First sends', testID: 'first-sends' },
  { kind: 'improvedSend', title: 'Improved sends', testID: 'improved-sends' },
] as const;

function Stars({ highlight }: { highlight: Highlight }): ReactNode {
  const { muted } = useColors();
  const Arrow = useLargeText() ? ArrowDown : ArrowRight;
  if (highlight.quality === null) return null;
  if (highlight.kind !== 'improvedSend') return <Rating stars={highlight.quality} />;
  const label = `from ${highlight.previousQuality} to ${highlight.quality} stars`;
  return (
    <RowEnd accessible role="img" aria-label={label}>
      <Rating stars={highlight.previousQuality} />
      <Arrow aria-hidden size={13} color={muted} />
      <Rating stars={highlight.quality} />
    </RowEnd>
  );
}

function HighlightRow({ highlight }: { highlight: Highlight }): ReactNode {
  const { problem } = highlight.history;
  return (
    <ProblemRow
      of={highlight.history}
      detail={dotted(holdsName(problem.holdColor), effort(highlight))}
      trailing={<Stars highlight={highlight} />}
      onPress={() => router.navigate(`/problem/${problem.id}`)}
    />
  );
}

interface HighlightsProps {
  highlights: Highlight[];
  /** They come straight after the overview, so some are in sight at once. */
  leading: boolean;
}

/** The summary's three lists. An empty one is left out. */
export function Highlights({ highlights, leading }: HighlightsProps): ReactNode {
  const inOrder = lists.flatMap(({ kind }) => highlights.filter((each) => each.kind === kind));
  const shown = useRowsInSight(inOrder, leading);
  return lists.map(({ kind, title, testID }) => {
    const listed = shown.filter((highlight) => highlight.kind === kind);
    if (listed.length === 0) return null;
    return (
      <View key={kind} testID={testID}>
        <Section title={title}>
          {listed.map((highlight) => (
            <HighlightRow key={highlight.history.problem.id} highlight={highlight} />
          ))}
        </Section>
      </View>
    );
  });
}
