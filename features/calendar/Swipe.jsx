import { useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSteady } from '@/utils/useSteady';
import { useDragSurface } from './grid/useDragSurface';

const TURNS_AFTER = 48;

/** Follows a sideways swipe, and then calls `onTurn` with 1 for onwards or -1 for back. */
export function Swipe({ onTurn, className = '', children }) {
  const turn = useSteady(onTurn);
  const [swipe] = useState(() => {
    const shift = new Animated.Value(0);
    const press = { travelled: false };
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-16, 16])
      .failOffsetY([-16, 16])
      .onBegin(() => (press.travelled = false))
      .onStart(() => (press.travelled = true))
      .onUpdate(({ translationX }) => shift.setValue(translationX))
      .onEnd(
        ({ translationX }, success) =>
          success && Math.abs(translationX) > TURNS_AFTER && turn(-Math.sign(translationX)),
      )
      .onFinalize(() => shift.setValue(0));
    const opacity = shift.interpolate({ inputRange: [-240, 0, 240], outputRange: [0.2, 1, 0.2], extrapolate: 'clamp' });
    const style = { opacity, transform: [{ translateX: shift }] };
    return { gesture, style, isHolding: () => false, hasTravelled: () => press.travelled };
  });

  return (
    <View ref={useDragSurface(swipe)} className={`overflow-hidden ${className}`}>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={swipe.style}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
