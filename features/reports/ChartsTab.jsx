import { ScrollView } from 'react-native';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { useSite } from '@/features/setup/site';
import { useRemembered } from '@/store/useRemembered';
import { Bars } from './Bars';
import { GROUPINGS, MEASURES, columnsFor, groupsOf, measuresFor } from './breakdown';
import { ranked } from './figures';
import { Pair, ReportCard, ReportPart } from './ReportCard';
import { Table } from './Table';
import { Tabs } from './Tabs';

export function ChartsTab({ summary, openBar }) {
  const [by, setBy] = useRemembered('reportGrouping', 'gate');
  const [wanted, setWanted] = useRemembered('reportMeasure', 'count');
  const offered = measuresFor(by);
  const chosen = offered.includes(wanted) ? wanted : 'count';
  const measure = MEASURES[chosen];
  const groups = ranked(groupsOf(summary, by, useSite()), measure.value);
  const noun = GROUPINGS[by].label.toLowerCase();
  const table = { columns: columnsFor(by), rows: groups };

  return (
    <Pair>
      <Card className="xl:flex-1">
        <Tabs label="Group by" choices={GROUPINGS} value={by} onChange={setBy} size="small" className="-mx-4 -mt-3" />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4 grow-0"
          contentContainerClassName="grow px-2 md:px-4"
        >
          <Segmented
            className="grow"
            label="Measure"
            options={offered.map((value) => ({ value, label: MEASURES[value].label }))}
            value={chosen}
            onChange={setWanted}
          />
        </ScrollView>
        <ReportPart title={`${measure.title} by ${noun}`} note={measure.note}>
          <Bars
            groups={groups}
            measure={measure}
            onOpen={({ name, filter }) => openBar({ name, filter: { by, ...filter } })}
          />
        </ReportPart>
      </Card>
      <ReportCard title={`Figures by ${noun}`} csv={{ name: `Bookings by ${noun}`, ...table }} className="xl:flex-1">
        <Table key={by} label={`Bookings by ${noun}`} {...table} />
      </ReportCard>
    </Pair>
  );
}
