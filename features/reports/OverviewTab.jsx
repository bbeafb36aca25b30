import { View } from 'react-native';
import { DAY_MINUTES } from '#rules/time';
import { fromMetric, unitLabel } from '#rules/units';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { countOf, formatMinutes } from '@/utils/format';
import { Bars } from './Bars';
import { MEASURES, columnsFor, groupsOf } from './breakdown';
import { BusyHours } from './BusyHours';
import { DASH, formatNumber, formatPercent, formatTenths, hoursOf, percentOf, ranked, sumOf } from './figures';
import { Pair, ReportCard } from './ReportCard';
import { Table } from './Table';

function Stat({ label, value, note, icon, type }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${note}`}
      className="grow basis-[140px] flex-row overflow-hidden rounded-md border border-line bg-card"
    >
      <View className="w-1.5" style={{ backgroundColor: type ? colors.type[type].solid : colors.brand }} />
      <View className="flex-1 gap-0.5 p-3">
        <View className="flex-row items-center gap-1.5">
          {type ? <TypeIcon type={type} size={18} /> : <Icon name={icon} size={18} tone="brandText" />}
          <Text size="small" tone="textSoft" className="flex-1">
            {label}
          </Text>
        </View>
        <Text size="title" weight="bold">
          {value}
        </Text>
        <Text size="caption" tone="textHint">
          {note}
        </Text>
      </View>
    </View>
  );
}

function formatWait(minutes) {
  if (minutes === null) return DASH;
  if (minutes < 1) return 'Under 1 min';
  return minutes < 2 * DAY_MINUTES
    ? formatMinutes(minutes)
    : countOf(Number((minutes / DAY_MINUTES).toFixed(1)), 'day');
}

function Stats({ totals }) {
  const { units } = useProject();
  const hours = (minutes) => `${formatTenths(hoursOf(minutes))} h`;
  const volume = (metric) => `${formatNumber(fromMetric(metric, 'volume', units))} ${unitLabel('volume', units)}`;
  const done = formatNumber(totals.done);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Stat icon="calendar-outline" label="Bookings" value={formatNumber(totals.count)} note={`${done} completed`} />
      <Stat
        icon="timer-outline"
        label="On time"
        value={formatPercent(percentOf(totals.on_time, totals.done))}
        note={totals.done ? `${formatNumber(totals.on_time)} of ${done} completed` : 'Nothing completed yet'}
      />
      <Stat
        type="crane"
        label="Crane hours"
        value={hours(totals.crane_minutes)}
        note={`${hours(totals.crane_minutes_actual)} of it actual`}
      />
      <Stat
        type="concrete"
        label="Concrete placed"
        value={volume(totals.volume_m3_done)}
        note={`of ${volume(totals.volume_m3)} planned`}
      />
      <Stat
        icon="checkmark-circle-outline"
        label="Time to approval"
        value={formatWait(totals.approval_minutes)}
        note="The median wait"
      />
    </View>
  );
}

export function OverviewTab({ summary, openBar }) {
  const types = ranked(groupsOf(summary, 'type', useSite()), MEASURES.count.value);
  const table = { columns: columnsFor('type'), rows: types };
  return (
    <>
      <Stats totals={summary.totals} />
      <Pair>
        <BusyHours busy={summary.busy} className="xl:flex-1" />
        <ReportCard title="Bookings by type" csv={{ name: 'Bookings by type', ...table }} className="xl:flex-1">
          <Bars
            groups={types}
            measure={MEASURES.count}
            onOpen={({ name, filter }) => openBar({ name, filter: { by: 'type', ...filter } })}
          />
          <Table label="Bookings by type" total={sumOf(types)} {...table} />
        </ReportCard>
      </Pair>
    </>
  );
}
