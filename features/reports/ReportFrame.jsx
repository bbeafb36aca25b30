import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { SectionScreen } from '@/components/shell/SectionScreen';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { PeriodChips } from './PeriodChips';
import { formatRange, isWhole } from './periods';
import { usePeriod } from './queries';
import { RequestsBehind } from './RequestsBehind';

/**
 * What both reports share: the header, the period, the states, and the list behind a bar. Its child is called with
 * the query's data and `openBar({ name, filter })`. `empty` is what to say in its place when nothing counts.
 */
export function ReportFrame({ title, tabs, query, empty, children }) {
  const project = useProject();
  const { range, setPeriod } = usePeriod();
  const [bar, setBar] = useState(null);

  const nothing = empty && (
    <EmptyState {...empty}>
      {!isWhole(range) && <Button label="Show the whole project" onPress={() => setPeriod('whole')} />}
    </EmptyState>
  );
  return (
    <SectionScreen title={title} subtitle={formatRange(range)} backTo={projectPath(project.id, 'more')}>
      <ScrollView contentContainerClassName="grow">
        {tabs}
        <PeriodChips />
        <View className="grow gap-3 p-3 md:p-6">
          <Loaded query={query}>{(data) => nothing || children(data, setBar)}</Loaded>
        </View>
      </ScrollView>
      {bar && <RequestsBehind bar={bar} onClose={() => setBar(null)} />}
    </SectionScreen>
  );
}
