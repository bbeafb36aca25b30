import { create } from 'zustand';
import { seenPhotos, unsentPhotos } from '@/utils/photoFiles';
import { uploadPhoto } from './uploadPhoto';

/** For each photo that is being sent, by its id, how far it has got, from 0 to 1. */
export const useUploads = create(() => ({}));

/** Spares its sender a download of their own photo. */
async function keepAsSeen(id) {
  const bytes = await unsentPhotos.read(id);
  if (bytes) await seenPhotos.put(id, bytes);
}

async function send(api, item) {
  const report = (share) => useUploads.setState({ [item.id]: share });
  await uploadPhoto(api, item, unsentPhotos.read, report).finally(() => report(undefined));
  await keepAsSeen(item.id).catch(() => {});
}

export const PHOTO_SENDERS = { add_photo: { send, release: (item) => unsentPhotos.remove(item.id) } };
