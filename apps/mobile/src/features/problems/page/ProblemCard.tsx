import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, holdsName } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoFill } from '@/shared/photos/PhotoFill';
import { ProblemPhotoSheet } from '@/shared/photos/ProblemPhotoSheet';
import { Hold } from '@/shared/problems/Hold';
import { edgeOf, textOn } from '@/ui/contrast';
import { formatDay } from '@/ui/dates';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { SendStatus } from '../SendStatus';

const before = { no: null, tried: 'Tried before this logbook', sent: 'Sent before this logbook' };

export function ProblemCard({
  history,
  gymName,
}: {
  history: ProblemHistory;
  gymName: string;
}): ReactNode {
  const styles = useStyles();
  const { problem, level, area, stats } = history;
  const [addingPhoto, setAddingPhoto] = useState(false);
  const borderColor = edgeOf(level.colorHex, useColors());
  const onColor = { color: textOn(level.colorHex) };
  const subtitle = dotted(holdsName(problem.holdColor), problem.label);
  const state =
    problem.status === 'archived' ? 'Archived' : problem.dismissed && 'Left out of Up next';
  return (
    <View testID="problem-card" style={styles.card}>
      <View style={[styles.face, { backgroundColor: level.colorHex, borderColor }]}>
        {state && (
          <Text variant="label" style={onColor}>
            {state}
          </Text>
        )}
        {history.photoId ? (
          <Touchable
            aria-label="Open photo"
            onPress={() => router.navigate(`/photo/${problem.id}`)}
            style={styles.photo}
          >
            <PhotoFill photo={history.photoId} variant="full" />
          </Touchable>
        ) : (
          <View style={styles.hold}>
            <Hold holdColor={problem.holdColor} ground={level.colorHex} width={96} />
            <IconButton
              icon={Camera}
              label="Add photo"
              color={onColor.color}
              onPress={() => setAddingPhoto(true)}
              style={styles.camera}
            />
          </View>
        )}
        <Text variant="display" role="heading" aria-level={2} style={onColor}>
          {dotted(level.label, area?.name)}
        </Text>
        {subtitle !== '' && (
          <Text variant="label" style={onColor}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.facts}>
        <View style={styles.effort}>
          <Text variant="heading" style={styles.count}>
            {stats.attemptCount === 0
              ? 'No attempts yet'
              : `${plural(stats.attemptCount, 'attempt')} over ${plural(stats.sessionCount, 'session')}`}
          </Text>
          <SendStatus stats={stats} />
        </View>
        {problem.note !== null && (
          <Text selectable style={styles.note}>
            {problem.note}
          </Text>
        )}
        {problem.tags.length > 0 && (
          <Text variant="label" tone="muted">
            {problem.tags.map((tag) => `#${tag}`).join('  ')}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {dotted(
            gymName,
            `Set ${formatDay(parseISO(problem.setDate).getTime())}`,
            before[problem.climbedBefore],
          )}
        </Text>
      </View>
      {addingPhoto && <ProblemPhotoSheet of={history} onClose={() => setAddingPhoto(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.lg, backgroundColor: colors.surface },
  face: {
    padding: space.lg,
    borderWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  photo: {
    aspectRatio: 4 / 3,
    marginBottom: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  hold: { alignItems: 'center', paddingVertical: space.lg },
  camera: { position: 'absolute', top: -space.sm, right: -space.sm },
  facts: { padding: space.lg, gap: space.sm },
  effort: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  count: { flexGrow: 1, flexShrink: 1 },
  note: { textAlign: 'auto' },
}));
