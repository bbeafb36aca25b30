import { View } from 'react-native';
import { MINUTE, isDate, toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { zoneCity } from '@/utils/format';

// By the clocks rather than the names: Toronto needs no note about New York, and Phoenix one about Denver only in summer.
function clocksDiffer(ms, zone) {
  const [site, device] = [toSite(ms, zone), toSite(ms - new Date(ms).getTimezoneOffset() * MINUTE, 'UTC')];
  return site.time !== device.time || site.date !== device.date;
}

/** Says that times are the site's, to someone whose device shows another time now or on `date`. */
export function SiteTimeNote({ date }) {
  const zone = useProject().time_zone;
  const moments = isDate(date) ? [Date.now(), Date.parse(`${date}T12:00:00Z`)] : [Date.now()];
  if (!moments.some((ms) => clocksDiffer(ms, zone))) return null;
  return (
    <View className="flex-row items-center gap-2 px-4 pt-2">
      <Icon name="globe-outline" size={16} tone="textSoft" />
      <Text size="small" tone="textSoft" className="flex-1">
        {`Times are the site's, in ${zoneCity(zone)} time.`}
      </Text>
    </View>
  );
}
