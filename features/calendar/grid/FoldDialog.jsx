import { FlatList } from 'react-native';
import { timeOf } from '#rules/time';
import { Dialog } from '@/components/Dialog';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { formatTime } from '@/utils/format';
import { ClosedCard } from '../Closed';

const FEW = 6;

/** What a "+3" stands for. */
export function FoldDialog({ fold, conflictsOf, onOpen, onClose }) {
  const tall = fold.spans.length > FEW;
  function open(request) {
    onClose();
    onOpen(request);
  }
  const cardOf = (span) =>
    span.closure ? (
      <ClosedCard key={span.id} span={span} />
    ) : (
      <RequestListCard
        key={span.id}
        request={span.request}
        inConflict={conflictsOf(span.request).length > 0}
        onOpen={open}
      />
    );

  return (
    <Dialog tall={tall} title={`${fold.spans.length} more from ${formatTime(timeOf(fold.from))}`} onClose={onClose}>
      {tall ? (
        <FlatList
          data={fold.spans}
          renderItem={({ item }) => cardOf(item)}
          contentContainerClassName="gap-3 px-4 pb-4"
        />
      ) : (
        fold.spans.map(cardOf)
      )}
    </Dialog>
  );
}
