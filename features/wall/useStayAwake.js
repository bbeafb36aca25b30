import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the screen on. Unlike useKeepAwake it asks again on coming back, since a browser lets go of a hidden tab. */
export function useStayAwake() {
  const tag = useId();
  useEffect(() => {
    // A browser without wake locks still shows the board.
    const hold = () => activateKeepAwakeAsync(tag).catch(() => {});
    hold();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      appState.remove();
      deactivateKeepAwake(tag).catch(() => {});
    };
  }, [tag]);
}
