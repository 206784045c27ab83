import { loadHistory } from '@logbook/client/problems/histories';
import { problemName } from '@logbook/core/problems/naming';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useConnection } from '@/shared/account/connection';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ProblemPhotoSheet } from '@/shared/photos/ProblemPhotoSheet';
import { usePhotoUri } from '@/shared/photos/usePhotoUri';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';
import { ZoomablePhoto } from './ZoomablePhoto';

function FullPhoto({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const { uri, absent } = usePhotoUri(photoId, 'full');
  const syncs = Boolean(useConnection());
  if (uri !== undefined) return <ZoomablePhoto key={photoId} uri={uri} label={label} />;
  if (!absent) return <Loading />;
  return (
    <EmptyState
      icon={CloudOff}
      title={syncs ? 'This photo isn’t here yet' : 'This photo isn’t on this device'}
      detail={
        syncs
          ? 'It appears once this device is online, and the one that took it has synced.'
          : 'Restore a backup that holds it, or take a new one.'
      }
    />
  );
}

/** The address holds the problem's id, so it stays right when the photo is replaced. */
export function PhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useLogbookQuery(loadHistory, id);
  const [changing, setChanging] = useState(false);
  if (history === undefined) return <LoadingScreen title="Photo" />;
  if (history === null) {
    return (
      <Screen title="Photo">
        <EmptyState title="This problem has been deleted" detail="Its photo went with it." />
      </Screen>
    );
  }
  const { photoId } = history;
  const name = problemName(history);
  const label = photoId ? 'Change photo' : 'Add a photo';
  return (
    <Screen
      title={name}
      scroll={false}
      actions={<IconButton icon={Camera} label={label} onPress={() => setChanging(true)} />}
    >
      {photoId ? (
        <FullPhoto photoId={photoId} label={`Photo of ${name}`} />
      ) : (
        <EmptyState icon={Camera} title="No photo" detail="Tap the camera above to add one." />
      )}
      {changing && <ProblemPhotoSheet of={history} onClose={() => setChanging(false)} />}
    </Screen>
  );
}
