import dayjs from 'dayjs';
import { View } from 'react-native';
import { toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { useProject } from '@/store/project';
import { countOf, dotted, zoneCity } from '@/utils/format';
import { useFreshness } from './useFreshness';

/** The header's second line: how fresh the board is and, while it can be trusted, how much is on it. */
export function BoardSummary({ count }) {
  const { stale, words } = useFreshness();
  const tone = useLayout().wide ? 'warning' : 'onBrand';
  if (!stale) return dotted(words, count !== undefined && countOf(count, 'booking'));
  return (
    <Text size="small" weight="bold" tone={tone}>
      <Icon name="warning" size={14} tone={tone} /> {words}
    </Text>
  );
}

/** For someone whose own clock is not the site's on that date. */
export function SiteTimeNote({ date }) {
  const zone = useProject().time_zone;
  const noon = `${date}T12:00:00Z`;
  if (toSite(noon, zone).time === dayjs(noon).format('HH:mm')) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-brandTint px-3 py-1">
      <Icon name="globe-outline" size={14} tone="brandText" />
      <Text size="caption" weight="semibold" tone="brandText" className="shrink">
        {`Times are the site's, in ${zoneCity(zone)}`}
      </Text>
    </View>
  );
}
