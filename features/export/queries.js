import { Unreachable } from '#rules/failures';
import { PHOTO_BUCKET } from '#rules/photo';
import { watchedFetch } from '@/utils/connection';
import { pause } from '@/utils/pause';
import { api } from '@/utils/supabase';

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

// A signed address and not the SDK's download, whose Blob cannot give its bytes on a phone.
async function download({ storage_key }) {
  const { data } = await api.client.storage.from(PHOTO_BUCKET).createSignedUrl(storage_key, 600);
  const response = data && (await watchedFetch(data.signedUrl));
  const bytes = response?.ok && new Uint8Array(await response.arrayBuffer());
  return bytes?.length ? bytes : null;
}

/** What an export reads. None of it is cached: an archive is of the moment that it is made. */
export function exportSource(project_id) {
  const page = (part, after) => patiently(() => api.invoke('export-page', { project_id, part, after }));

  /** Null for a photo that cannot be had. If the server as a whole is gone, it throws, so that not all are given up. */
  async function photoBytes(photo) {
    const tryOnce = () => download(photo).catch(() => null);
    return (await tryOnce()) ?? page('gates').then(tryOnce);
  }

  return { counts: () => page('counts'), page, photoBytes };
}
