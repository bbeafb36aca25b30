import { todayAt } from '#rules/time';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { formatShortDate } from '@/utils/format';
import { Columns } from './Columns';
import { DASH, formatNumber, sumOf } from './figures';
import { doneOf, outputsIn, plannedOf, spansOf } from './production';
import { usePeriod } from './queries';
import { ReportCard } from './ReportCard';
import { Table } from './Table';

const DAY_COLUMN = { label: 'Day', value: (day) => day.day, format: formatShortDate };

const plannedAndDone = (part, labelOf) => [
  { label: labelOf('Planned'), value: (day) => plannedOf(part, day), format: formatNumber },
  { label: labelOf('Done'), value: (day) => doneOf(part, day), format: formatNumber },
];

const doneOverPlanned = (part) => ({
  label: part.label,
  value: (day) =>
    plannedOf(part, day) ? `${formatNumber(doneOf(part, day))} / ${formatNumber(plannedOf(part, day))}` : DASH,
});

export function ProductionTab({ summary: { days }, openBar }) {
  const { range } = usePeriod();
  const { units, time_zone } = useProject();
  const outputs = outputsIn(units);
  const [chosen, setChosen] = useRemembered('reportOutput', 'bookings');
  const { title, parts } = outputs[chosen];
  const total = sumOf(days);
  const byType = parts.length > 1;

  const everyFigure = Object.values(outputs)
    .flatMap((output) => output.parts)
    .flatMap((part) => plannedAndDone(part, (figure) => `${part.label} ${figure.toLowerCase()}`));
  const open = ({ name, first, last }) =>
    openBar({ name, filter: { first, last, by: 'type', keys: parts.map((part) => part.type) } });

  return (
    <>
      <Card>
        <Segmented
          label="Production of"
          options={Object.entries(outputs).map(([value, { label }]) => ({ value, label }))}
          value={chosen}
          onChange={setChosen}
          className="md:max-w-md"
        />

        {parts.some((part) => plannedOf(part, total) > 0) ? (
          <Columns title={title} today={todayAt(time_zone)} spans={spansOf(days, range)} parts={parts} onOpen={open} />
        ) : (
          <Text tone="textSoft">No booking in this period gives an amount.</Text>
        )}
      </Card>
      <ReportCard
        title="Day by day"
        note={byType ? 'Done / planned, latest first.' : `${title}, latest first.`}
        csv={{ name: 'Production', columns: [DAY_COLUMN, ...everyFigure], rows: days }}
      >
        <Table
          label="Production"
          columns={[
            DAY_COLUMN,
            ...(byType ? parts.map(doneOverPlanned) : plannedAndDone(parts[0], (figure) => figure)),
          ]}
          rows={days.map((day) => ({ ...day, key: day.day })).reverse()}
          total={total}
        />
      </ReportCard>
    </>
  );
}
