import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

/** Fills its parent, and calls its child with that size. Until it is measured, it is `guessed` to be the window's. */
export function Measured({ children }) {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height, guessed: true });
  function measure({ nativeEvent: { layout } }) {
    // A screen that lies under another has no size.
    if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height)) setSize(layout);
  }
  return (
    <View className="flex-1" onLayout={measure}>
      {children(size)}
    </View>
  );
}
