import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../theme';

/** What the platform draws around the screen in front: on a phone, the status bar. */
export function ScreenChrome({ statusBar }) {
  const onTheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  return useIsFocused() ? <StatusBar style={statusBar ?? onTheme} /> : null;
}
