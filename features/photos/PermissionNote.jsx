import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

const NEEDS = {
  camera: ['Gateboard needs the camera', 'It takes photos of loads, laydown areas and tickets for this booking.'],
  library: ['Gateboard needs your photos', 'It adds only those that you choose to this booking.'],
};

/** Says why a permission is needed, and leads to where it is given. */
export function PermissionNote({ need, onRetry }) {
  const [title, why] = NEEDS[need];
  // No page can open a browser's settings.
  const inBrowser = Platform.OS === 'web';
  const how = inBrowser ? "Allow it in this site's settings, beside the address bar." : 'Allow it in Settings.';
  return (
    <Banner kind="warning" icon="lock-closed" title={title} text={`${why} ${how}`}>
      {!inBrowser && <Button label="Open Settings" icon="settings-outline" onPress={() => openSettings()} />}
      <Button label="Try again" look="card" onPress={onRetry} />
    </Banner>
  );
}
