import type { Gym } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { appearance, dotted } from '@logbook/core/problems/naming';
import { hashTag } from '@logbook/core/problems/tags';
import { plural } from '@logbook/core/text/plural';
import { MINUTE } from '@logbook/core/time';
import { absenceReason, setAt } from '@logbook/core/wall/presence';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProblemPhotoSheet } from '@/shared/photos/ProblemPhotoSheet';
import { WholePhoto } from '@/shared/photos/WholePhoto';
import { Hold } from '@/shared/problems/Hold';
import { ProblemPicture } from '@/shared/wall/ProblemPicture';
import { edgeOf, textOn } from '@/ui/contrast';
import { formatDay } from '@/ui/dates';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useNow } from '@/ui/useNow';
import { SendStatus } from '../SendStatus';

const before = { no: null, tried: 'Tried before this logbook', sent: 'Sent before this logbook' };

export function ProblemCard({ history, gym }: { history: ProblemHistory; gym: Gym }): ReactNode {
  const styles = useStyles();
  const { problem, level, area, stats } = history;
  const [addingPhoto, setAddingPhoto] = useState(false);
  const borderColor = edgeOf(level.colorHex, useColors());
  const onColor = { color: textOn(level.colorHex) };
  const subtitle = dotted(appearance(problem), problem.label);
  const now = useNow(MINUTE);
  const state = absenceReason(history, gym, now) ?? (problem.dismissed && 'Left out of Up next');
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
            <WholePhoto photo={history.photoId} maxHeight={420} />
          </Touchable>
        ) : (
          <View style={[styles.hold, history.pin && styles.wallPart]}>
            <Hold
              holdColor={problem.holdColor}
              secondColor={problem.secondHoldColor}
              ground={level.colorHex}
              width={96}
            />
            <ProblemPicture of={history} variant="full" />
            <IconButton
              icon={Camera}
              label="Add a photo"
              color={onColor.color}
              onPress={() => setAddingPhoto(true)}
              style={[
                styles.camera,
                history.pin && styles.overPicture,
                { backgroundColor: level.colorHex },
              ]}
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
            {problem.tags.map(hashTag).join('  ')}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {dotted(gym.name, `Set ${formatDay(setAt(problem))}`, before[problem.climbedBefore])}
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
  photo: { marginBottom: space.md, borderRadius: radius.md },
  wallPart: {
    aspectRatio: 4 / 3,
    marginBottom: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  hold: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.lg },
  camera: { position: 'absolute', top: -space.sm, right: -space.sm },
  overPicture: { top: space.xs, right: space.xs },
  facts: { padding: space.lg, gap: space.sm },
  effort: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  count: { flexGrow: 1, flexShrink: 1 },
  note: { textAlign: 'auto' },
}));
