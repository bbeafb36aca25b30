import { router, useLocalSearchParams } from 'expo-router';
import { Segmented } from '@/components/Segmented';
import { SectionScreen } from '@/components/shell/SectionScreen';
import { BesideDetail } from '../BesideDetail';
import { withCount } from '../DeskList';
import { useApprovalCounts } from '../queries';
import { useDesk } from '../useDesk';
import { QueueList } from './QueueList';
import { UnclosedList } from './UnclosedList';

const LISTS = { waiting: 'Waiting', urgent: 'Urgent', unclosed: 'Not closed' };

export function ApprovalsScreen() {
  const counts = useApprovalCounts();
  const desk = useDesk();
  const { show } = useLocalSearchParams();
  const shown = Object.keys(LISTS).includes(show) ? show : 'waiting';

  const options = Object.entries(LISTS).map(([value, label]) => ({ value, label: withCount(label, counts?.[value]) }));
  const choice = (
    <Segmented label="Show" options={options} value={shown} onChange={(list) => router.setParams({ show: list })} />
  );
  const waiting = counts?.waiting ? `${counts.waiting.toLocaleString()} waiting, oldest first` : 'Nothing is waiting';

  return (
    <SectionScreen title="Approvals" subtitle={counts ? waiting : 'Oldest first'}>
      <BesideDetail>
        {(cardFor) =>
          shown === 'unclosed' ? (
            <UnclosedList header={choice} desk={desk} cardFor={cardFor} />
          ) : (
            <QueueList urgent={shown === 'urgent'} header={choice} desk={desk} cardFor={cardFor} />
          )
        }
      </BesideDetail>
      {desk.dialog}
    </SectionScreen>
  );
}
