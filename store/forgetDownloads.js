import { clearExports } from '@/utils/exportFiles';
import { seenPhotos } from '@/utils/photoFiles';

/** Deletes the photos and exports that this device has downloaded, never unsent ones. A failure stops nothing else. */
export const forgetDownloads = () =>
  Promise.all(
    [seenPhotos.clear, clearExports].map((clear) =>
      Promise.resolve()
        .then(clear)
        .catch(() => {}),
    ),
  );
