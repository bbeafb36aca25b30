import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { NO_FILTERS } from './filters';

/** The filters that are set, each a tap from gone, beside how many bookings they hide. */
export function FilterChips({ filters, hidden }) {
  if (filters.chips.length === 0) return null;
  return (
    <View className="flex-row items-center gap-1.5 border-t border-line bg-card pl-3">
      <Icon name="eye-off-outline" size={18} tone="brandText" />
      <Text role="status" size="small" weight="semibold" tone="brandText">
        {`${hidden.toLocaleString()} hidden`}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 py-1 pl-1.5 pr-3">
        {filters.chips.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            aria-label={`Remove filter: ${label}`}
            icon="close"
            onPress={() => filters.set(name, NO_FILTERS[name])}
          />
        ))}
      </ScrollView>
    </View>
  );
}
