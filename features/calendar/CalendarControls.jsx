import { View, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/Button';
import { Segmented } from '@/components/Segmented';
import { useLayout } from '@/components/useLayout';
import { optionsOf } from '@/constants/labels';
import { DateStrip } from './DateStrip';
import { VIEW_LABELS } from './periods';

const VIEWS = optionsOf(VIEW_LABELS);
/** Below this, eight targets do not fit across, and Go to a date is left to the options. */
const JUMP_BUTTON_FROM = 8 * 48;

export function CalendarControls({ view, week, date, today, onView, onDate, onJump, onOptions }) {
  const { wide } = useLayout();
  const withJump = useWindowDimensions().width >= JUMP_BUTTON_FROM;
  const jump = { label: 'Go to a date', icon: 'calendar-outline', onPress: onJump };
  return (
    <View className={`flex-row flex-wrap items-center justify-between bg-card ${wide ? 'px-3 py-1' : ''}`}>
      <View className={`flex-row gap-2 px-3 py-1.5 ${wide ? 'w-[400px]' : 'w-full'}`}>
        <Segmented label="View" options={VIEWS} value={view} onChange={onView} className="flex-1" />
        {view === 'month' && withJump && <IconButton {...jump} />}
        <IconButton label="Calendar options" icon="ellipsis-horizontal" onPress={onOptions} />
      </View>
      {view !== 'month' && (
        <View className={`flex-row items-center ${wide ? 'max-w-[520px] grow basis-96' : 'w-full'}`}>
          {withJump && <IconButton look="card" {...jump} />}
          <DateStrip days={week} date={date} today={today} onDate={onDate} />
        </View>
      )}
    </View>
  );
}
