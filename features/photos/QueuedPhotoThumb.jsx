import { View } from 'react-native';
import { Picture } from './Picture';

/** The picture of a photo in the outbox. It draws nothing for any other write. */
export function QueuedPhotoThumb({ item }) {
  if (item.kind !== 'add_photo') return null;
  return (
    <View className="h-16 w-16 overflow-hidden rounded-md bg-fill">
      <Picture photo={{ id: item.id, caption: item.text }} />
    </View>
  );
}
