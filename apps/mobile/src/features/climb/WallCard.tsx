import { keepDraft, type Draft } from '@logbook/client/deck/drafting';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { appearance, dotted } from '@logbook/core/problems/naming';
import type { WallDraft } from '@logbook/core/wall/wall';
import { router, useIsFocused } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '@/platform/backButton';
import { useCommand } from '@/shared/logbook/useCommand';
import { PhotoFill } from '@/shared/photos/PhotoFill';
import { PhotoSheet } from '@/shared/photos/PhotoSheet';
import { AppearancePicker } from '@/shared/wall/AppearancePicker';
import { WallView } from '@/shared/wall/WallView';
import { textOn } from '@/ui/contrast';
import { IconButton } from '@/ui/IconButton';
import { Menu } from '@/ui/Menu';
import { radius, space, useColors } from '@/ui/theme';
import { toast, useToastsRaised } from '@/ui/toast';
import { CardBand } from './CardBand';
import type { OpenWall, WallChoices } from './useWall';

function hint({ level, idle, fields, contents }: OpenWall): string {
  if (!level) return 'Tap its grade below';
  if (idle) return 'Pick one, or tap a grade';
  if (appearance(fields) || fields.wallPhotoId)
    return dotted(appearance(fields), 'Swipe to log it');
  if (contents?.photo) return 'Tap where it is, or pick one';
  return contents?.up.length === 0
    ? 'Swipe left to fail, right to send'
    : 'Swipe to log it, or pick one';
}

interface WallCardProps {
  layout: GymLayout;
  wall: OpenWall;
  /** False in a gym with no problems, which has no deck to go back to. */
  closable: boolean;
  onSet: (choices: WallChoices | null) => void;
  onChoose: (patch: Partial<WallDraft>) => void;
  onPick: (history: ProblemHistory) => void;
}

/** The face of a new problem's card: what is up in its area. It is stored when it is logged or kept. */
export function WallCard({
  layout,
  wall,
  closable,
  onSet,
  onChoose,
  onPick,
}: WallCardProps): ReactNode {
  const run = useCommand();
  const { sunken } = useColors();
  const [sheet, setSheet] = useState<'menu' | 'photo' | null>(null);
  const { level, area, fields, photo, contents, draft } = wall;
  const close = (): void => onSet(null);
  const focused = useIsFocused();
  useBackButton(focused && closable ? close : null);
  // In its usual place, a toast would cover the first tiles.
  useLayoutEffect(() => {
    useToastsRaised.setState(focused);
    return () => useToastsRaised.setState(false);
  }, [focused]);

  const name = dotted(level?.label ?? 'problem', area?.name);
  const keep = async (kept: Draft): Promise<void> => {
    close();
    const stored = await run(keepDraft, kept);
    if (!stored) return onSet(wall);
    const open = (): void => router.navigate(`/problem/${stored.result}`);
    toast({ message: `Kept ${name}`, action: { label: 'Open', onPress: open } });
  };
  const color = level?.colorHex ?? sunken;
  return (
    <>
      <CardBand
        color={color}
        title={`New ${name}`}
        detail={hint(wall)}
        leading={
          photo && (
            <View style={styles.photo}>
              <PhotoFill photo={photo} variant="full" />
            </View>
          )
        }
      >
        {draft && (
          <IconButton
            icon={Ellipsis}
            label="More"
            color={textOn(color)}
            onPress={() => setSheet('menu')}
          />
        )}
        {closable && <IconButton icon={X} label="Cancel" color={textOn(color)} onPress={close} />}
      </CardBand>
      <WallView
        layout={layout}
        wall={contents}
        draft={fields}
        onPick={onPick}
        onChange={onChoose}
      />
      <AppearancePicker gym={layout.gym} wall={contents} draft={fields} onChange={onChoose} />
      {sheet === 'menu' && draft && (
        <Menu
          title={`New ${name}`}
          onClose={() => setSheet(null)}
          items={[
            {
              label: photo ? 'Change photo' : 'Add a photo',
              icon: Camera,
              onPress: () => setSheet('photo'),
            },
            { label: 'Keep for later', icon: Bookmark, onPress: () => void keep(draft) },
          ]}
        />
      )}
      {sheet === 'photo' && draft && (
        <PhotoSheet
          hasPhoto={photo !== null}
          purpose={() => ({ kind: 'draft', fields: draft.fields })}
          onChange={(files) => onSet({ ...wall, photo: files })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 40,
    height: 40,
    marginRight: space.sm,
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
});
