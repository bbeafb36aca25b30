import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePhotoFile } from './queries';

export const nameOfPhoto = ({ caption }) => (caption ? `Photo: ${caption}` : 'Photo');

/** Fills its parent with a photo, or with a sign of why it is not there yet. A `whole` one is not trimmed to fit. */
export function Picture({ photo, whole }) {
  const { data: uri, errorUpdateCount: failures } = usePhotoFile(photo);
  if (uri) {
    return (
      <Image
        source={uri}
        accessibilityLabel={nameOfPhoto(photo)}
        contentFit={whole ? 'contain' : 'cover'}
        allowDownscaling={!whole}
        cachePolicy="memory"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 p-2">
      <Icon name={failures ? 'cloud-offline-outline' : 'image-outline'} size={whole ? 40 : 24} tone="textHint" />
      {whole && (
        <Text tone="textSoft" className="text-center">
          {failures ? 'This photo loads when you have a signal.' : 'Loading the photo…'}
        </Text>
      )}
    </View>
  );
}
