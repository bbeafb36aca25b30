import { isoOf } from '#rules/time';
import { threadWrite } from '../comments/commentWrites.js';

/** Photos have a lane of their own, so that a slow one holds up no comment. */
export const newPhoto = (request, { id, width, height, bytes, caption }) =>
  threadWrite(
    request,
    'add_photo',
    'Photo on',
    { width, height, bytes, caption },
    { id, lane: `photos.${request.id}`, text: caption },
  );

export const photoDeletion = (request, photo) =>
  threadWrite(request, 'delete_photo', 'Deleting a photo on', { photo_id: photo.id });

/** The server's photos with a device's queued writes laid over them. One that is not sent yet is `waiting`. */
export function photosOf(stored = [], items, userId) {
  const photos = new Map(stored.map((photo) => [photo.id, photo]));
  for (const { kind, id, args, order, state } of items) {
    if (kind === 'delete_photo') photos.delete(args.photo_id);
    if (kind !== 'add_photo' || photos.has(id)) continue;
    photos.set(id, { ...args, id, uploaded_by: userId, at: isoOf(order), waiting: state === 'waiting' });
  }
  return [...photos.values()];
}
