import { daysAgo } from '@logbook/core/text/times';
import type { Wall } from '@logbook/core/wall/wall';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useIconSize } from '@/ui/textScale';
import { TARGET, radius, space, useColors } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { WallPhotoSheet } from './WallPhotoSheet';

interface FootButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
}

/** A quiet button has an icon, to show that it can be tapped. One without is bold. */
function FootButton({ label, icon: Icon, ...props }: FootButtonProps): ReactNode {
  const { muted } = useColors();
  const iconSize = useIconSize(14);
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      {Icon && <Icon aria-hidden size={iconSize} color={muted} />}
      <Text
        variant="caption"
        tone={Icon ? 'muted' : 'ink'}
        style={[styles.label, !Icon && styles.bold]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface WallFootProps {
  wall: Wall;
  now: number;
  /** The tiles in the fold. */
  children: ReactNode;
  foldedCount: number;
}

/** Under the tiles: the fold of problems that are probably gone, and the photo's buttons. */
export function WallFoot({ wall, now, children, foldedCount }: WallFootProps): ReactNode {
  const { areaId, photo } = wall;
  const [unfolded, setUnfolded] = useState(false);
  const [photographing, setPhotographing] = useState(false);
  const photograph = (): void => setPhotographing(true);
  return (
    <>
      <View style={styles.row}>
        {foldedCount > 0 && (
          <View style={styles.fold}>
            <FootButton
              icon={unfolded ? ChevronUp : ChevronDown}
              label={`${foldedCount} older`}
              aria-expanded={unfolded}
              onPress={() => setUnfolded(!unfolded)}
            />
            {unfolded && (
              <FootButton
                label="Still up?"
                onPress={() => router.navigate(`/still-up?area=${areaId ?? 'none'}`)}
              />
            )}
          </View>
        )}
        {areaId !== null && !photo && (
          <FootButton icon={Camera} label="Add wall photo" onPress={photograph} />
        )}
      </View>
      {unfolded && children}
      {photo && (
        <View style={[styles.row, styles.last]}>
          <FootButton
            icon={Pencil}
            label={`Photo from ${daysAgo(photo.createdAt, now)}`}
            aria-label={`Photo from ${daysAgo(photo.createdAt, now)}: move pins`}
            onPress={() => router.navigate(`/wall/${photo.areaId}`)}
          />
          <FootButton label="Wall was reset" onPress={photograph} />
        </View>
      )}
      {photographing && areaId !== null && (
        <WallPhotoSheet
          areaId={areaId}
          replacing={photo !== null}
          onClose={() => setPhotographing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  fold: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  last: { marginTop: 'auto' },
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  bold: { fontWeight: '600' },
});
