import { useState } from 'react';
import { Segmented } from '@/components/Segmented';
import { optionsOf } from '@/constants/labels';
import { ChartsTab } from './ChartsTab';
import { OverviewTab } from './OverviewTab';
import { ProductionTab } from './ProductionTab';
import { useReport } from './queries';
import { ReportFrame } from './ReportFrame';

const TAB_OPTIONS = optionsOf({ overview: 'Overview', charts: 'Charts', production: 'Production' });
const TABS = { overview: OverviewTab, charts: ChartsTab, production: ProductionTab };

const NOTHING = {
  icon: 'bar-chart-outline',
  title: 'No bookings in this period',
  text: 'Reports count approved and completed bookings, by the day on which they start.',
};

export function ReportsScreen({ title }) {
  const [tab, setTab] = useState('overview');
  const report = useReport('summary');
  const Tab = TABS[tab];
  return (
    <ReportFrame
      title={title}
      query={report}
      empty={report.data?.totals.count === 0 && NOTHING}
      tabs={<Segmented label="Report" options={TAB_OPTIONS} value={tab} onChange={setTab} className="md:max-w-md" />}
    >
      {(summary, openBar) => <Tab summary={summary} openBar={openBar} />}
    </ReportFrame>
  );
}
