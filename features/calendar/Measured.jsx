import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

/** Fills its parent, and calls its child with that size. Until it is measured, the window's stands in. */
export function Measured({ children }) {
  const window = useWindowDimensions();
  const [size, setSize] = useState(window);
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
