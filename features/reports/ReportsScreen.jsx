import { useState } from 'react';
import { ChartsTab } from './ChartsTab';
import { OverviewTab } from './OverviewTab';
import { ProductionTab } from './ProductionTab';
import { useReport } from './queries';
import { ReportFrame } from './ReportFrame';
import { Tabs } from './Tabs';

const TABS = {
  overview: { label: 'Overview', Tab: OverviewTab },
  charts: { label: 'Charts', Tab: ChartsTab },
  production: { label: 'Production', Tab: ProductionTab },
};

const NOTHING = {
  icon: 'bar-chart-outline',
  title: 'No bookings in this period',
  text: 'Reports count approved and completed bookings, by the day on which they start.',
};

export function ReportsScreen({ title }) {
  const [tab, setTab] = useState('overview');
  const report = useReport('summary');
  const { Tab } = TABS[tab];
  return (
    <ReportFrame
      title={title}
      query={report}
      empty={report.data?.totals.count === 0 && NOTHING}
      tabs={<Tabs label="Report" choices={TABS} value={tab} onChange={setTab} className="bg-card md:pl-6" />}
    >
      {(summary, openBar) => <Tab summary={summary} openBar={openBar} />}
    </ReportFrame>
  );
}
