import { EmptyState } from '@/components/EmptyState';
import { SectionScreen } from '@/components/shell/SectionScreen';

export function InboxScreen() {
  return (
    <SectionScreen title="Inbox">
      <EmptyState icon="notifications-outline" title="No notices yet" />
    </SectionScreen>
  );
}
