import { View, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/Button';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { optionsOf } from '@/constants/labels';
import { DateStrip } from './DateStrip';
import { VIEW_LABELS, formatMonth, stepNameOf } from './periods';

const VIEWS = optionsOf(VIEW_LABELS);
/** Below this, eight targets do not fit across, and Go to a date is left to the options. */
const JUMP_BUTTON_FROM = 360;

export function CalendarControls({ view, week, date, today, onView, onDate, onStep, onJump, onOptions }) {
  const { wide } = useLayout();
  const { width } = useWindowDimensions();
  const inMonth = view === 'month';
  const arrow = (word, icon, steps) =>
    wide && <IconButton label={`${word} ${stepNameOf(view)}`} icon={icon} look="card" onPress={() => onStep(steps)} />;
  const jump = (look) =>
    width >= JUMP_BUTTON_FROM && (
      <IconButton label="Go to a date" icon="calendar-outline" look={look} onPress={onJump} />
    );

  return (
    <View className={`flex-row flex-wrap items-center justify-between gap-x-4 bg-card ${wide ? 'px-3 py-1' : ''}`}>
      <View className={`flex-row gap-2 px-3 py-1.5 ${wide ? 'w-[380px]' : 'w-full'}`}>
        <Segmented label="View" options={VIEWS} value={view} onChange={onView} className="flex-1" />
        {inMonth && !wide && jump('soft')}
        <IconButton label="Calendar options" icon="ellipsis-horizontal" onPress={onOptions} />
      </View>
      {(wide || !inMonth) && (
        <View className={`flex-row items-center ${wide ? 'min-h-[60px] max-w-[620px] grow basis-[400px]' : 'w-full'}`}>
          {jump('card')}
          {arrow('Previous', 'chevron-back', -1)}
          {inMonth ? (
            <Text weight="semibold" className="flex-1 text-center">
              {formatMonth(date)}
            </Text>
          ) : (
            <DateStrip days={week} date={date} today={today} onDate={onDate} />
          )}
          {arrow('Next', 'chevron-forward', 1)}
        </View>
      )}
    </View>
  );
}
