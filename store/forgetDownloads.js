import { clearExports } from '@/utils/exportFiles';
import { seenPhotos } from '@/utils/photoFiles';

/** Deletes the photos that were seen and the files that were shared, never unsent photos. A failure stops nothing else. */
export const forgetDownloads = () =>
  Promise.all(
    [seenPhotos.clear, clearExports].map((clear) =>
      Promise.resolve()
        .then(clear)
        .catch(() => {}),
    ),
  );
