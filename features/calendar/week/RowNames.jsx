import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { dateFormatter } from '@/utils/format';
import { GUTTER } from '../grid/frames';

const formatWeekday = dateFormatter({ weekday: 'short' });

/** What lies under a week's rows: a line for each day, and its name, which opens that day. */
export function RowNames({ rows, date, today, onOpenDay }) {
  return rows.map(({ top, height, ...row }) => {
    const lettering = { tone: row.date === today ? 'brandText' : 'text', maxFontSizeMultiplier: 1.2 };
    return (
      <View
        key={row.date}
        className={`absolute inset-x-0 border-b border-line ${row.date === date ? 'bg-offHours' : ''}`}
        style={{ top: top + 1, height }}
      >
        <Touch
          aria-label={`Open ${row.name}`}
          onPress={() => onOpenDay(row.date)}
          className="flex-1 items-center justify-center"
          style={{ width: GUTTER }}
        >
          <Text {...lettering} size="caption" weight="semibold" numberOfLines={1}>
            {formatWeekday(row.date)}
          </Text>
          <Text {...lettering} size="heading" weight="bold">
            {Number(row.date.slice(8))}
          </Text>
        </Touch>
      </View>
    );
  });
}
