import { groupBy } from '@logbook/core/collections';
import type { Attempt } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { tally } from '@logbook/core/sessions/tally';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AttemptSheet } from '@/shared/attempts/AttemptSheet';
import { OutcomeMark } from '@/shared/attempts/OutcomeMark';
import { formatDay, formatTime } from '@/ui/dates';
import { Section } from '@/ui/Section';
import { Rating } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { TARGET, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface SessionGoesProps {
  goes: Attempt[];
  onEdit: (attemptId: string) => void;
}

function SessionGoes({ goes, onEdit }: SessionGoesProps): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  const [first] = goes;
  if (!first) return null;
  const { sends, fails } = tally(goes);
  return (
    <View style={styles.session}>
      <Touchable
        role="link"
        onPress={() => router.navigate(`/session/${first.sessionId}`)}
        style={styles.heading}
      >
        <View style={styles.words}>
          <Text variant="heading" style={styles.phrase}>
            {formatDay(first.at)}
          </Text>
          <Text variant="caption" tone="muted" style={styles.phrase}>
            {dotted(fails > 0 && plural(fails, 'fail'), sends > 0 && plural(sends, 'send'))}
          </Text>
        </View>
        <ChevronRight aria-hidden size={18} color={muted} />
      </Touchable>
      <View style={styles.goes}>
        {goes.map(({ id, outcome, quality, at, timeKnown }, index) => (
          <Touchable
            key={id}
            aria-label={dotted(
              `Edit ${outcome} at ${timeKnown ? formatTime(at) : `go ${index + 1}`}`,
              quality !== null && `rated ${quality} of 5`,
            )}
            onPress={() => onEdit(id)}
            style={styles.go}
          >
            <OutcomeMark outcome={outcome} />
            {quality !== null && <Rating stars={quality} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** A problem's attempts, the latest session first. Each opens for editing. */
export function AttemptsBySession({ attempts }: { attempts: Attempt[] }): ReactNode {
  const [editing, setEditing] = useState<string | null>(null);
  const sessions = Array.from(groupBy(attempts, ({ sessionId }) => sessionId)).reverse();
  return (
    <>
      {sessions.length > 0 && (
        <Section title="Attempts">
          {sessions.map(([sessionId, goes]) => (
            <SessionGoes key={sessionId} goes={goes} onEdit={setEditing} />
          ))}
        </Section>
      )}
      {editing !== null && <AttemptSheet attemptId={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  session: { borderBottomWidth: 1, borderColor: colors.line, paddingBottom: space.xs },
  heading: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  phrase: { flexShrink: 1 },
  goes: { flexDirection: 'row', flexWrap: 'wrap' },
  go: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingRight: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
}));
