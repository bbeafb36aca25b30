import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { countOf } from '@/utils/format';
import { loadOf } from './board';
import { formatFullDate } from './periods';
import { UNKNOWN_WORDS } from './UnknownDays';

const TYPE_NOUNS = { delivery: ['delivery', 'deliveries'], crane: ['crane pick'], concrete: ['pour'] };

function spokenLoad(day, load) {
  if (day.state !== 'known') return [UNKNOWN_WORDS[day.state]];
  const counts = load.map(([type, count]) => countOf(count, ...TYPE_NOUNS[type]));
  return [
    ...counts,
    day.spans.length === 0 && 'nothing booked',
    day.closed.length > 0 && countOf(day.closed.length, 'closure'),
  ];
}

/** A bar's length grows ever more slowly, so that three bookings and thirty both fit. */
const shareOf = (count) => count / (count + 6);

function LoadBars({ load }) {
  const { colors } = useTheme();
  return load.map(([type, count]) => (
    <View
      key={type}
      className="h-[5px] shrink rounded-full"
      style={{ width: 2 + shareOf(count) * 24, backgroundColor: colors.type[type].solid }}
    />
  ));
}

function LoadRows({ load }) {
  const { colors } = useTheme();
  return load.map(([type, count]) => (
    <View key={type} className="w-full flex-row items-center gap-1 px-2">
      <TypeIcon type={type} size={14} />
      <Text size="caption" weight="semibold" allowFontScaling={false} className="min-w-4">
        {count}
      </Text>
      <View className="flex-1">
        <View
          className="h-1.5 rounded-full"
          style={{ width: `${shareOf(count) * 100}%`, backgroundColor: colors.type[type].solid }}
        />
      </View>
    </View>
  ));
}

/** A date in the strip or in the month. With its `day` it shows the load by type, in rows when it is `large`. */
export function DayCell({ date, day, caption, chosen, isToday, large, onPress }) {
  const known = day?.state === 'known';
  const load = known ? Object.entries(loadOf(day)).filter(([, count]) => count > 0) : [];
  const Load = large ? LoadRows : LoadBars;
  const ring = isToday || chosen ? 'border-brand' : 'border-transparent';
  const quietTone = day?.state === 'missing' ? 'textHint' : 'text';
  return (
    <Touch
      aria-label={[formatFullDate(date), isToday && 'today', ...(day ? spokenLoad(day, load) : [])]
        .filter(Boolean)
        .join(', ')}
      aria-current={chosen ? 'date' : undefined}
      accessibilityState={{ selected: chosen }}
      onPress={() => onPress(date)}
      className={`w-full items-center ${large ? 'min-h-[104px] border-t border-line pt-1.5' : 'min-h-12 justify-center'}`}
    >
      {caption && (
        <Text size="caption" tone="textHint" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
      <View
        className={`h-8 w-8 items-center justify-center rounded-full border-2 ${ring} ${chosen ? 'bg-brand' : 'bg-card'}`}
      >
        <Text
          weight={chosen || isToday ? 'bold' : 'regular'}
          tone={chosen ? 'onBrand' : quietTone}
          maxFontSizeMultiplier={1.2}
        >
          {Number(date.slice(8))}
        </Text>
        {day?.closed.length > 0 && (
          <View className="absolute -right-3 -top-0.5">
            <Icon name="lock-closed" size={10} tone="textSoft" />
          </View>
        )}
      </View>
      <View
        className={
          large ? 'w-full items-center gap-0.5 pt-1' : 'h-3 w-full flex-row items-center justify-center gap-0.5 px-1'
        }
      >
        {day?.state === 'missing' && <Icon name="cloud-offline-outline" size={large ? 18 : 12} tone="textHint" />}
        {day?.state === 'loading' && <View className="h-[5px] w-6 rounded-full bg-line" />}
        <Load load={load} />
      </View>
    </Touch>
  );
}
