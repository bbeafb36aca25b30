import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '../Prompts';

const askToDiscard = () =>
  ask({
    title: 'Discard your changes?',
    text: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

/** A dialog's `onClose` that asks first when something was typed. */
export const closeUnlessTyped = (typed, close) => async () => {
  if (!typed || (await askToDiscard())) close();
};

/** Asks before a screen with unsaved changes is left. Gives a function to call once they are saved. */
export function useLeaveGuard(unsaved, onDiscard) {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!saved.current) {
      if (!(await askToDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
