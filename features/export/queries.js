import { Unreachable } from '#rules/failures';
import { PHOTO_BUCKET } from '#rules/photo';
import { pause } from '@/utils/pause';
import { api } from '@/utils/supabase';
import { photoDownloader } from './photoDownloader';

const RETRY_AFTER_MS = [500, 2000, 5000];

/** An export makes hundreds of calls, and a short gap in the signal should not undo the ones before it. */
async function patiently(call, waits = RETRY_AFTER_MS) {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof Unreachable) || waits.length === 0) throw error;
    await pause(waits[0]);
    return patiently(call, waits.slice(1));
  }
}

/** What an export reads. None of it is cached: an archive is of the moment that it is made. */
export function exportSource(project_id) {
  const page = (part, after) => patiently(() => api.invoke('export-page', { project_id, part, after }));

  /**
   * Gives a function that fetches one photo at a time, whose bytes are good until its next call. They are null for a
   * photo that cannot be had. If the server as a whole is gone, it throws, so that not all are given up.
   */
  function photoFetcher() {
    const download = photoDownloader(api.client.storage.from(PHOTO_BUCKET));
    return async ({ storage_key }) => {
      const tryOnce = () =>
        download(storage_key).then(
          (bytes) => (bytes?.length ? bytes : null),
          () => null,
        );
      return (await tryOnce()) ?? page('gates').then(tryOnce);
    };
  }

  return { counts: () => page('counts'), page, photoFetcher };
}
