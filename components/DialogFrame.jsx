import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS } from '@/constants/theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { ThemeScope } from './theme';
import { useLayout } from './useLayout';
import { useReducedMotion } from './useReducedMotion';

// The modal itself does not animate: iOS refuses to show one while another is still sliding away.
function FadeIn({ children }) {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: MOTION_MS, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [opacity]);
  return <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>;
}

/** The shape of every dialog. Screens use Dialog, which adds what may open on top of it. */
export function DialogFrame({ title, onClose, tall, footer, above, children }) {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const shape = wide ? `w-[440px] rounded-xl ${tall ? 'h-[720px]' : ''}` : `rounded-t-xl ${tall ? 'grow' : ''}`;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
    >
      <FadeIn>
        <ThemeScope className="flex-1">
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
          <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
            <View
              className={wide ? 'flex-1 items-center justify-center pb-3' : 'flex-1 justify-end'}
              style={[styles.passThrough, { paddingTop: insets.top + 12 }]}
            >
              <View
                className={`shrink overflow-hidden bg-card ${shape}`}
                style={{ paddingBottom: wide ? 0 : insets.bottom }}
              >
                <View className="flex-row items-center gap-3 p-4 pb-2">
                  <Text role="heading" aria-level={2} size="heading" weight="bold" className="flex-1">
                    {title}
                  </Text>
                  <IconButton label="Close" icon="close" onPress={onClose} />
                </View>
                {tall ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-1">
                    {children}
                  </ScrollView>
                )}
                {footer && <View className={`gap-2 px-4 pb-4 ${tall ? 'pt-3' : ''}`}>{footer}</View>}
              </View>
            </View>
          </KeyboardAvoidingView>
          {above}
        </ThemeScope>
      </FadeIn>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, passThrough: { pointerEvents: 'box-none' } });
