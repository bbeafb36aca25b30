import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconDisc({ icon, size = 40 }) {
  return (
    <View className="items-center justify-center rounded-full bg-brandTint" style={{ width: size, height: size }}>
      <Icon name={icon} size={size / 2} tone="brandText" />
    </View>
  );
}

/** An icon in a pale disc, beside a caption over its value. */
export function Fact({ icon, label, value, className = '' }) {
  return (
    <View className={`flex-row gap-3 ${className}`}>
      <IconDisc icon={icon} />
      <View className="flex-1">
        <Text size="caption" tone="textHint">
          {label}
        </Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </View>
    </View>
  );
}
