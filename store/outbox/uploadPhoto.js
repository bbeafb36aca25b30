import { Refusal, Unreachable } from '#rules/failures';
import { PHOTO_BUCKET } from '#rules/photo';

// Too large, and the wrong type. Anything else that Storage says is settled by reserving again on the next try.
const FINAL_ANSWERS = new Set(['413', '415']);

async function reserveUploadAndFinish(api, { id, projectId, requestId, args }, readBytes, onProgress = () => {}) {
  const operation = { operation_id: id, project_id: projectId, request_id: requestId };
  const key = await api.rpc('reserve_photo', { ...operation, ...args });
  if (!key) return;

  const bytes = await readBytes(id);
  if (!bytes) throw new Refusal(410, 'photo_lost');
  onProgress(0.3);
  const { error } = await api.client.storage
    .from(PHOTO_BUCKET)
    .upload(key, bytes, { contentType: 'image/jpeg', upsert: true });
  if (FINAL_ANSWERS.has(error?.statusCode)) throw new Refusal(Number(error.statusCode), 'photo_refused', {}, error);
  if (error) throw new Unreachable(error);

  onProgress(0.9);
  await api.rpc('finish_photo', operation);
}

/** Sends a queued photo, in steps that are each safe to repeat. `onProgress` gets 0 to 1. */
export function uploadPhoto(api, item, readBytes, onProgress) {
  const attempt = () => reserveUploadAndFinish(api, item, readBytes, onProgress);
  // A phone that slept between the last two steps finds its file swept away.
  return attempt().catch((error) => (error.key === 'upload_incomplete' ? attempt() : Promise.reject(error)));
}
