import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { useUploads } from '@/store/outbox/photoSenders';
import { Picture, nameOfPhoto } from './Picture';

/** A photo to tap. Until it is sent it carries a mark, and a bar while it is on its way. */
export function PhotoTile({ photo, onOpen, className }) {
  const progress = useUploads((uploads) => uploads[photo.id]);
  const state = progress ? ', sending' : ', not sent yet';
  return (
    <Touch
      aria-label={nameOfPhoto(photo) + (photo.waiting ? state : '')}
      onPress={() => onOpen(photo)}
      className={`overflow-hidden rounded-md bg-fill ${className}`}
    >
      <Picture photo={photo} />
      {photo.waiting && (
        <View className="absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full bg-warningTint">
          <Icon name="cloud-upload-outline" size={16} tone="warning" />
        </View>
      )}
      {Boolean(progress) && (
        <View className="absolute inset-x-2 bottom-2 h-2 overflow-hidden rounded-full bg-card">
          <View className="h-2 bg-brand" style={{ width: `${progress * 100}%` }} />
        </View>
      )}
    </Touch>
  );
}
