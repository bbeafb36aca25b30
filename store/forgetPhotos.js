import { seenPhotos } from '@/utils/photoFiles';

/** Deletes the photos that this device has downloaded, and never the unsent ones. A failure stops nothing else. */
export const forgetPhotos = () =>
  Promise.resolve()
    .then(seenPhotos.clear)
    .catch(() => {});
