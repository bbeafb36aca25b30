import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '@/constants/theme';
import { fitted } from './cropBox';

const STEP_ZOOM = 2.5;
const MOST_ZOOM = 6;
const SWIPE = 60;

/** Pinch or double-tap to zoom, and drag to look around. Unzoomed, a swipe calls `onSwipe` with 1 or -1. */
export function Zoomable({ ref, picture, onSwipe, children }) {
  const [room, setRoom] = useState({ width: 1, height: 1 });
  const shown = fitted(picture, room);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pinched = useSharedValue(false);

  /** Comes to rest at a zoom, with no empty room beside a picture that could fill it. */
  function settle(zoom, wantedX, wantedY) {
    'worklet';
    const slackX = Math.max(0, (shown.width * zoom - room.width) / 2);
    const slackY = Math.max(0, (shown.height * zoom - room.height) / 2);
    const pace = { duration: MOTION_MS };
    scale.set(withTiming(zoom, pace));
    x.set(withTiming(Math.max(-slackX, Math.min(wantedX, slackX)), pace));
    y.set(withTiming(Math.max(-slackY, Math.min(wantedY, slackY)), pace));
  }

  useImperativeHandle(ref, () => ({ toggleZoom: () => settle(scale.get() > 1 ? 1 : STEP_ZOOM, 0, 0) }));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const grown = Math.max(1, Math.min(scale.get() * scaleChange, MOST_ZOOM)) / scale.get();
      pinched.set(true);
      scale.set(scale.get() * grown);
      x.set(x.get() * grown + (focalX - room.width / 2) * (1 - grown));
      y.set(y.get() * grown + (focalY - room.height / 2) * (1 - grown));
    })
    .onEnd(() => settle(scale.get() < 1.05 ? 1 : scale.get(), x.get(), y.get()));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => pinched.set(false))
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (scale.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      const swiped = scale.get() <= 1 && !pinched.get() && Math.abs(translationX) > SWIPE;
      if (swiped) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      settle(scale.get() < 1.05 ? 1 : scale.get(), x.get(), y.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((tap) => {
      const zoom = scale.get() > 1 ? 1 : STEP_ZOOM;
      settle(zoom, (tap.x - room.width / 2) * (1 - zoom), (tap.y - room.height / 2) * (1 - zoom));
    });

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  // A modal is a window of its own on Android, so it needs a gesture root of its own.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
        >
          <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
