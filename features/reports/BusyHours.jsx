import { View } from 'react-native';
import { DAY_MINUTES, addDays, minutesOf, timeOf } from '#rules/time';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useProject } from '@/store/project';
import { dateFormatter, formatHour } from '@/utils/format';
import { formatBrief } from './figures';
import { ReportCard } from './ReportCard';

const A_SUNDAY = '2023-01-01';
const WEEK = [1, 2, 3, 4, 5, 6, 0];
// The orange's opacity at each step. Only the last is bright enough to need dark text in the dark theme.
const STRENGTHS = ['26', '59', '99', 'FF'];

const shortDay = dateFormatter({ weekday: 'short' });
const longDay = dateFormatter({ weekday: 'long' });

const COLUMNS = [
  { label: 'Hour', value: (row) => row.time },
  ...WEEK.map((weekday) => ({ label: shortDay(addDays(A_SUNDAY, weekday)), value: (row) => row.counts[weekday] ?? 0 })),
];

/** A row for each work hour, and for any other hour with a booking. A night shift's rows run on past midnight. */
function rowsOf(busy, { work_start, work_end }) {
  const opens = Math.floor(minutesOf(work_start) / 60);
  const shift = (minutesOf(work_end) - opens * 60 + DAY_MINUTES) % DAY_MINUTES;
  return Array.from({ length: 24 }, (_, index) => (index + (work_end < work_start ? opens : 0)) % 24)
    .map((hour) => ({ hour, cells: busy.filter((cell) => cell.hour === hour) }))
    .filter(({ hour, cells }) => cells.length > 0 || ((hour - opens + 24) % 24) * 60 < shift)
    .map(({ hour, cells }) => ({
      time: timeOf(hour * 60),
      counts: Object.fromEntries(cells.map((cell) => [cell.weekday, cell.count])),
    }));
}

function Cell({ count, most }) {
  const { colors } = useTheme();
  const step = Math.ceil((count / most) * STRENGTHS.length);
  return (
    <View
      role="cell"
      className="min-h-7 flex-1 items-center justify-center rounded-[4px]"
      style={{ backgroundColor: count ? colors.brand + STRENGTHS[step - 1] : colors.fill }}
    >
      <Text
        size="caption"
        weight="semibold"
        tone={step === STRENGTHS.length ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {count ? formatBrief(count) : ''}
      </Text>
    </View>
  );
}

function Tick({ text, ...props }) {
  return (
    <View {...props}>
      <Text size="caption" tone="textSoft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

/** The weekday-by-hour picture. With a count in each cell it is also its own table. */
export function BusyHours({ busy, className }) {
  const rows = rowsOf(busy, useProject());
  const peak = busy.reduce((best, cell) => (cell.count > best.count ? cell : best));
  const days = COLUMNS.slice(1);
  return (
    <ReportCard
      title="When the site is busy"
      note={`Bookings under way in each hour. The peak is ${longDay(addDays(A_SUNDAY, peak.weekday))} at ${formatHour(timeOf(peak.hour * 60))}.`}
      csv={{ name: 'Busy hours', columns: COLUMNS, rows }}
      className={className}
    >
      <View role="table" aria-label="Busy hours" className="gap-0.5">
        <View role="row" className="flex-row gap-0.5 pb-1">
          {COLUMNS.map(({ label }, index) => (
            <Tick key={label} role="columnheader" text={label} className={index ? 'flex-1 items-center' : 'w-11'} />
          ))}
        </View>
        {rows.map((row) => (
          <View key={row.time} role="row" className="flex-row gap-0.5">
            <Tick role="rowheader" text={formatHour(row.time)} className="w-11 justify-center" />
            {days.map(({ label, value }) => (
              <Cell key={label} count={value(row)} most={peak.count} />
            ))}
          </View>
        ))}
      </View>
    </ReportCard>
  );
}
