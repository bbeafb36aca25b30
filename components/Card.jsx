import { View } from 'react-native';
import { Text } from './Text';

export function Card({ title, className = '', children, ...props }) {
  return (
    <View className={`gap-3 rounded-lg border border-line bg-card p-4 ${className}`} {...props}>
      {title && (
        <Text role="heading" aria-level={2} size="heading" weight="semibold">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card of Rows. The last row's hairline is tucked under the card's own. */
export function RowGroup({ title, children }) {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" aria-level={2} size="small" weight="semibold" tone="textSoft" className="px-1 pt-2">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-lg border border-line bg-card">
        <View className="-mb-px">{children}</View>
      </View>
    </View>
  );
}
