import { loadPhotoFile } from '@logbook/client/photos/files';
import { toBase64 } from '@logbook/client/photos/toBase64';
import type { PhotoVariant } from '@logbook/core/photos/photoFiles';
import { PHOTO_TYPE, type PhotoFile } from '@logbook/core/protocol/photos';
import { SECOND } from '@logbook/core/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useConnection } from '../account/connection';
import { useLogbook } from '../logbook/LogbookProvider';

export function jpegUri(jpeg: Uint8Array): string {
  return `data:${PHOTO_TYPE};base64,${toBase64(jpeg)}`;
}

/**
 * A stored photo's file, fetched from the server if the device lacks it. While neither has it,
 * it is `absent`, and asked for again at growing intervals.
 */
export function usePhotoUri(
  id: string | null,
  variant: PhotoVariant,
): { uri: string | undefined; absent: boolean } {
  const logbook = useLogbook();
  const photos = useConnection()?.photos;
  const load = async (file: PhotoFile): Promise<string> => {
    const jpeg = await (photos ? photos.file(file) : logbook.read(loadPhotoFile, file));
    if (!jpeg) throw new Error('The photo has not arrived');
    return jpegUri(jpeg);
  };
  const { data, failureCount } = useQuery({
    queryKey: ['photo', id, variant],
    queryFn: id === null ? skipToken : () => load({ id, variant }),
    // A photo's bytes never change, so a commit is no reason to read them again.
    staleTime: 'static',
    gcTime: 30 * SECOND,
    retry: true,
  });
  return { uri: data, absent: data === undefined && failureCount > 0 };
}
