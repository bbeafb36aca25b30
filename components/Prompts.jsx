import { useEffect, useId } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FLOATING_SHADOW } from '@/constants/theme';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';
import { ThemeScope } from './theme';

const CLEAR_OF_MAIN_BUTTON = 148;
const MODAL_GONE_MS = 100;

const usePrompts = create(() => ({ hosts: [], question: null, notice: null }));
let noticeTimer;

/** Asks a yes-or-no question, and resolves to the answer. With `cancel: null` it only tells. */
export function ask({ title, text, confirm, cancel = 'Cancel', danger = false }) {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(yes) {
      usePrompts.setState({ question: null });
      // An answer often closes the dialog under the question, and iOS freezes if two modals go in the same frame.
      if (Platform.OS === 'ios') setTimeout(() => resolve(yes), MODAL_GONE_MS);
      else resolve(yes);
    }
    usePrompts.setState({ question: { title, text, confirm, cancel, danger, answer } });
  });
}

/** Says briefly that something happened. `action` is `{ label, onPress }`, such as Undo. */
export function toast(text, action) {
  usePrompts.setState({ notice: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => usePrompts.setState({ notice: null }), action ? 10_000 : 4000);
}

function Question({ title, text, confirm, cancel, danger, answer }) {
  const buttons = (
    <>
      <Button main label={confirm} look={danger ? 'danger' : 'strong'} onPress={() => answer(true)} />
      {cancel && <Button label={cancel} look="soft" onPress={() => answer(false)} />}
    </>
  );
  return (
    <DialogFrame title={title} onClose={() => answer(false)} footer={buttons}>
      <Text tone="textSoft">{text}</Text>
    </DialogFrame>
  );
}

function Notice({ text, action }) {
  const bottom = useSafeAreaInsets().bottom + CLEAR_OF_MAIN_BUTTON;
  function act() {
    usePrompts.setState({ notice: null });
    action.onPress();
  }
  return (
    <ThemeScope
      scheme="dark"
      className="absolute inset-x-3 items-center"
      style={[action ? styles.tappable : styles.inert, { bottom }]}
    >
      <View role="status" className="max-w-full flex-row items-center rounded-md bg-fill" style={styles.floating}>
        <Text size="small" weight="semibold" className="shrink px-4 py-3">
          {text}
        </Text>
        {action && <Button label={action.label} look="plain" onPress={act} />}
      </View>
    </ThemeScope>
  );
}

/** Shows what `ask` and `toast` raise. Only the topmost host does, as iOS shows a modal only from inside the last. */
export function Prompts() {
  const id = useId();
  const { hosts, question, notice } = usePrompts();
  useEffect(() => {
    usePrompts.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => usePrompts.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {notice && <Notice {...notice} />}
      {question && <Question {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  tappable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  floating: { boxShadow: FLOATING_SHADOW },
});
