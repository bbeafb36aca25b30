import { Text } from '@/components/Text';
import { Said } from '@/features/activity/Said';
import { PhotoTile } from './PhotoTile';

/** A photo in the thread. Its entry outlives it. */
export function PhotoEntry({ row, photo, onOpen }) {
  return (
    <Said row={row}>
      {photo ? (
        <PhotoTile photo={photo} onOpen={onOpen} className="h-28 w-40" />
      ) : (
        <Text tone="textHint">Photo deleted</Text>
      )}
      {Boolean(photo?.caption) && <Text selectable>{photo.caption}</Text>}
    </Said>
  );
}
