import { Unreachable } from '../_shared/rules/failures.js';
import { PHOTO_BUCKET } from '../_shared/rules/photo.js';

const BATCHES_PER_RUN = 10;

/** Removes the files of photos that were deleted or never finished. What fails is handed out again later. */
export async function sweepStoredFiles(api) {
  for (let batch = 0; batch < BATCHES_PER_RUN; batch += 1) {
    const keys = await api.rpc('claim_discarded_files');
    if (keys.length === 0) return;
    const { error } = await api.client.storage.from(PHOTO_BUCKET).remove(keys);
    if (error) throw new Unreachable(error);
    await api.rpc('forget_discarded_files', { storage_keys: keys });
  }
}
