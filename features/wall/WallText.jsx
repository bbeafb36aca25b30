import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/Text';
import { unitFor } from './wallLayout';

export const useUnit = () => unitFor(useWindowDimensions());

/** Text that grows with the screen: its `size` is in the wall's units. */
export function WallText({ size, style, ...props }) {
  const fontSize = size * useUnit();
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * 1.2 }, style]}
      {...props}
    />
  );
}
