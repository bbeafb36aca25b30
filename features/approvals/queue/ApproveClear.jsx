import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ask, toast } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { useProject } from '@/store/project';
import { countOf } from '@/utils/format';
import { useApprovalCounts, useApproveClear } from '../queries';

const MOST_NAMED = 20;

const WHY_LEFT = {
  conflicts: () => 'It has a conflict now.',
  stale: () => 'It was changed a moment ago.',
  cancel_asked: () => 'Whoever booked it has asked to cancel.',
  wrong_status: ({ status }) => `It is already ${status}.`,
};

function LeftReport({ approved, left, onClose }) {
  return (
    <Dialog
      title={`Approved ${approved.toLocaleString()}, left ${left.length.toLocaleString()}`}
      onClose={onClose}
      footer={<Button main label="Done" onPress={onClose} />}
    >
      {left.slice(0, MOST_NAMED).map((request) => (
        <View key={request.id} className="rounded-md bg-page p-3">
          <Text weight="semibold" numberOfLines={2}>
            {nameOfRequest(request)}
          </Text>
          <Text size="small" tone="textSoft">
            {WHY_LEFT[request.why](request)}
          </Text>
        </View>
      ))}
      {left.length > MOST_NAMED && <Text tone="textSoft">And {(left.length - MOST_NAMED).toLocaleString()} more</Text>}
    </Dialog>
  );
}

/** Approves the `clear` requests as they were when it was tapped, and reports any that it left. */
export function ApproveClear({ clear }) {
  const project = useProject();
  const waiting = useApprovalCounts()?.waiting ?? 0;
  const approving = useApproveClear();

  function announce({ approved, left }) {
    const others = waiting - approved;
    if (left.length > 0) return;
    toast(
      `Approved ${countOf(approved, 'booking')}.${others > 0 ? ` ${others.toLocaleString()} left for you to review.` : ''}`,
    );
  }

  async function approveAll() {
    const sure = await ask({
      title: `Approve ${countOf(clear.length, 'booking')}?`,
      text: 'None of them has a conflict. Whoever booked them is told.',
      confirm: 'Approve all',
    });
    if (sure) approving.mutate(clear, { onSuccess: announce });
  }

  return (
    <>
      {clear.length > 1 && !isReadOnly(project) && (
        <>
          <Button
            look="tint"
            icon="checkmark-done"
            label={`Approve the ${clear.length.toLocaleString()} without conflicts`}
            busy={approving.isPending}
            onPress={approveAll}
          />
          <FailureBanner error={approving.error} />
        </>
      )}
      {approving.data?.left.length > 0 && <LeftReport {...approving.data} onClose={approving.reset} />}
    </>
  );
}
