import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Unreachable } from '#rules/failures';
import { PHOTO_BUCKET } from '#rules/photo';
import { watchedFetch } from '@/utils/connection';
import { seenPhotos, unsentPhotos } from '@/utils/photoFiles';
import { api } from '@/utils/supabase';

const SIGNED_SECONDS = 300;
const TRY_AGAIN_MS = 5000;

/** Each try signs an address of its own, so none is ever kept long enough to run out. */
async function download(photo) {
  const { data, error } = await api.client.storage
    .from(PHOTO_BUCKET)
    .createSignedUrl(photo.storage_key, SIGNED_SECONDS);
  if (error) throw new Unreachable(error);
  const response = await watchedFetch(data.signedUrl);
  const bytes = await response.arrayBuffer();
  // Neither a captive portal's page nor half a file may be kept as the photo.
  if (!response.ok || bytes.byteLength !== photo.bytes) throw new Unreachable();
  await seenPhotos.put(photo.id, bytes);
  return seenPhotos.uriOf(photo.id);
}

async function uriOf(photo) {
  if (!photo.storage_key) return (await unsentPhotos.uriOf(photo.id)) ?? null;
  return (await seenPhotos.uriOf(photo.id)) ?? download(photo);
}

/** Where a photo is on this device, as a query. It is no read of the project's, as the change feed would wait for it. */
export function usePhotoFile(photo) {
  return useQuery({
    queryKey: ['photoFile', photo.id, photo.storage_key],
    meta: { fleeting: true },
    staleTime: Infinity,
    gcTime: TRY_AGAIN_MS,
    placeholderData: keepPreviousData,
    refetchInterval: (query) => query.state.data === undefined && TRY_AGAIN_MS,
    queryFn: () => uriOf(photo),
  });
}
