import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { settings as given } from '../../../utils/settings';

export { missingSettings } from '../../../utils/settings';

// A phone reaches the local stack through the Metro server that it loaded the app from: see dev/metro.cjs.
export const settings =
  Platform.OS === 'web' ? given : { ...given, url: `http://${Constants.expoConfig.hostUri}/local-supabase` };
