import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from './Text';
import { useTheme } from './theme';

/** Three bookings in three lanes. */
export function Mark({ size = 32 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={colors.brand} />
      <Rect x={10} y={10} width={8} height={19} rx={2.5} fill={colors.onBrand} />
      <Rect x={20} y={19} width={8} height={19} rx={2.5} fill={colors.onBrand} />
      <Rect x={30} y={13} width={8} height={11} rx={2.5} fill={colors.onBrand} />
    </Svg>
  );
}

export function Wordmark({ large }) {
  return (
    <View className="flex-row items-center gap-3">
      <Mark size={large ? 52 : 32} />
      <Text size={large ? 'display' : 'heading'} weight="bold">
        Gateboard
      </Text>
    </View>
  );
}
