import { View } from 'react-native';
import { PHOTOS_PER_REQUEST } from '#rules/photo';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { PhotoTile } from './PhotoTile';

const CELL = 'w-1/4 max-w-36 p-1';

/** A request's photos at a glance. With none it takes no room: the composer's camera adds the first. */
export function PhotoGrid({ photos, onOpen, onAdd }) {
  if (photos.length === 0) return null;
  return (
    <Card role="group" aria-label="Photos" className="mt-3">
      <View className="flex-row items-center justify-between">
        <Text role="heading" aria-level={2} size="heading" weight="semibold">
          Photos
        </Text>
        <Text size="small" tone="textHint">
          {photos.length} of {PHOTOS_PER_REQUEST}
        </Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo) => (
          <View key={photo.id} className={CELL}>
            <PhotoTile photo={photo} onOpen={onOpen} className="aspect-square" />
          </View>
        ))}
        {onAdd && photos.length < PHOTOS_PER_REQUEST && (
          <View className={CELL}>
            <Touch
              aria-label="Add more photos"
              onPress={onAdd}
              className="aspect-square items-center justify-center rounded-md border border-brandLine bg-brandTint"
            >
              <Icon name="add" size={28} tone="brandText" />
            </Touch>
          </View>
        )}
      </View>
    </Card>
  );
}
