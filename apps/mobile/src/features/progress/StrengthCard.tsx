import { lead, type Strength } from '@logbook/core/progress/level/strengths';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { useLabelMetrics } from '@/ui/charts/labels';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { StrengthRow, sentOfTried } from './StrengthRow';

/** How many show at each end until the list is opened. */
const ENDS = 2;
/** The lead of a full bar, unless one is longer, so that small differences look small. */
const FULL_LEAD = 0.25;

function verdicts(strengths: Strength[], noun: string): string {
  const sentences = (['strong', 'weak'] as const).flatMap((verdict) => {
    const names = strengths.filter((one) => one.verdict === verdict).map(({ name }) => name);
    const opening = verdict === 'strong' ? 'Strong' : 'Weaker';
    return names.length > 0 ? `${opening} on ${names.join(', ')}.` : [];
  });
  return sentences.join(' ') || `No ${noun} clearly stands out yet.`;
}

interface StrengthCardProps {
  noun: string;
  /** Strongest first. */
  strengths: Strength[];
  actionOf: (name: string) => (() => void) | undefined;
}

export function StrengthCard({ noun, strengths, actionOf }: StrengthCardProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { widthOf } = useLabelMetrics();
  if (strengths.length === 0) return null;
  const title = `Strong and weak ${noun}s`;
  const notable = strengths.filter(
    ({ verdict }, index) => verdict !== null || index < ENDS || index >= strengths.length - ENDS,
  );
  // A button that hid one row would save no room.
  const folds = notable.length < strengths.length - 1;
  const full = Math.max(FULL_LEAD, ...strengths.map((one) => Math.abs(lead(one))));
  const figureWidth = widthOf(strengths.map(sentOfTried));
  return (
    <Panel role="group" aria-label={title} style={styles.card}>
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          New problems sent in a session, against what your level predicts.{' '}
          {verdicts(strengths, noun)}
        </Text>
      </View>
      <View>
        {(folds && !open ? notable : strengths).map((strength) => (
          <StrengthRow
            key={strength.name}
            strength={strength}
            length={lead(strength) / full}
            figureWidth={figureWidth}
            onPress={actionOf(strength.name)}
          />
        ))}
        {folds && (
          <Button
            kind="quiet"
            label={open ? 'Show fewer' : `Show all ${plural(strengths.length, noun)}`}
            onPress={() => setOpen(!open)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
