import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeOf } from '#rules/time';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useProject } from '@/store/project';
import { formatHour } from '@/utils/format';
import { offHoursOf } from '../dayLayout';
import { HOUR_HEIGHT, yOf } from './gridLayout';
import { useIsDrawn } from './useIsDrawn';

const HOURS = Array.from({ length: 24 }, (_, hour) => ({
  time: timeOf(hour * 60),
  frame: { top: hour * HOUR_HEIGHT, height: HOUR_HEIGHT },
}));

/** What lies under the columns: a line and a label for each hour, and a shade outside the work hours. */
export const Hours = memo(function Hours({ firstView }) {
  const isDrawn = useIsDrawn(firstView);
  const hour = [styles.hour, { borderTopColor: useTheme().colors.line }];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {offHoursOf(useProject()).map(({ from, to }) => (
        <View key={to} className="absolute inset-x-0 bg-offHours" style={{ top: yOf(from), height: yOf(to - from) }} />
      ))}
      {HOURS.filter(({ frame }) => isDrawn(frame)).map(({ time, frame }) => (
        <Text key={time} size="caption" tone="textHint" allowFontScaling={false} style={[hour, frame]}>
          {formatHour(time)}
        </Text>
      ))}
    </View>
  );
});

/** Runs across those of the columns that are today's. `now` is on the site's clock. */
export function NowLine({ columns, now }) {
  const todays = columns.filter((column) => column.date === now.date);
  if (todays.length === 0) return null;
  const { left } = todays[0];
  const width = todays.at(-1).left + todays.at(-1).width - left;
  return (
    <View style={[styles.now, { top: yOf(now.minutes) - 5, left, width }]}>
      <View className="h-2.5 w-2.5 rounded-full bg-brand" />
      <View className="h-0.5 flex-1 bg-brand" />
    </View>
  );
}

const styles = StyleSheet.create({
  hour: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1, paddingLeft: 6, paddingTop: 2 },
  now: { position: 'absolute', flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
});
