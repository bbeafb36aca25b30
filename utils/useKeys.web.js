import { useEffect } from 'react';
import { useSteady } from './useSteady';

export const COMMAND_KEY = /Mac|iPad/.test(navigator.userAgent) ? '⌘' : 'Ctrl';

/**
 * Keyboard shortcuts, by lower-case key name: `{ t, arrowleft, 'command+k' }`.
 * None works under a dialog, and a plain key is left to the field that is being typed in.
 */
export function useKeys(actions) {
  const onKey = useSteady((event) => {
    const command = event.ctrlKey || event.metaKey;
    const action = actions[`${command ? 'command+' : ''}${event.key?.toLowerCase()}`];
    if (!action || event.altKey || document.querySelector('[aria-modal="true"]')) return;
    if (!command && event.target.closest?.('input, textarea, select')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    // While capturing, because a text field keeps its key presses from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onKey]);
}
