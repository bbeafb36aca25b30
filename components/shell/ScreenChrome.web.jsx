import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** What the platform draws around the screen in front: in a browser, the tab's title. */
export function ScreenChrome({ title }) {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = `${title} · Gateboard`;
  }, [focused, title]);
  return null;
}
