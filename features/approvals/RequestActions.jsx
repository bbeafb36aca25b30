import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ConflictNotice } from '@/features/requests/ConflictNotice';
import { useAllowedActions } from '@/features/requests/useAllowedActions';
import { PeoplePicker } from '@/features/team/PeoplePicker';
import { projectPath } from '@/utils/navigation';
import { CompleteDialog } from './CompleteDialog';
import { useDecision } from './queries';
import { ReasonDialog } from './ReasonDialog';

const BUTTONS = {
  reject: { label: 'Reject', look: 'soft' },
  approve: { label: 'Approve', icon: 'checkmark' },
  complete: { label: 'Complete', icon: 'checkmark-done', canWait: true },
  restore: { label: 'Restore', icon: 'arrow-undo' },
  edit: { label: 'Edit', look: 'soft', canWait: true },
  assign: { label: 'Assign', look: 'soft' },
  void: { label: 'Void', look: 'soft' },
};
const ROWS = [
  ['reject', 'approve', 'complete', 'restore'],
  ['edit', 'assign', 'void'],
];

/** The buttons for exactly what this person may do to a request, and the dialogs behind them. */
export function RequestActions({ request }) {
  const allowed = useAllowedActions()(request);
  const deciding = useDecision();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const conflicts = deciding.error?.key === 'conflicts' && deciding.error.details.conflicts;

  function start(action) {
    deciding.reset();
    if (action === 'edit') router.push(projectPath(request.project_id, `requests/${request.id}/edit`));
    else if (action === 'approve' || action === 'restore') deciding.mutate({ request, action });
    else setOpen(action);
  }

  function button(action) {
    const { canWait, ...look } = BUTTONS[action];
    const busy = deciding.isPending && deciding.variables.action === action;
    // A decision names the version that was seen, so it waits for this device's own changes to land.
    const disabled = !canWait && Boolean(request.unsent);
    return (
      <Button key={action} {...look} busy={busy} disabled={disabled} onPress={() => start(action)} className="flex-1" />
    );
  }

  return (
    <>
      {!conflicts && <FailureBanner error={deciding.error} />}
      {ROWS.map((row) => row.filter((action) => allowed.includes(action)))
        .filter((row) => row.length > 0)
        .map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map(button)}
          </View>
        ))}
      {(open === 'reject' || open === 'void') && <ReasonDialog request={request} action={open} onClose={close} />}
      {open === 'complete' && <CompleteDialog request={request} onClose={close} />}
      {open === 'assign' && (
        <PeoplePicker
          title="Assign to"
          none="Nobody"
          value={request.assignee_id}
          onChange={(assignee_id) => deciding.mutate({ request, action: 'assign', assignee_id })}
          onClose={close}
        />
      )}
      {conflicts && (
        <Dialog
          title="Confirm the conflict"
          onClose={deciding.reset}
          footer={
            <Button
              main
              label={`${BUTTONS[deciding.variables.action].label} anyway`}
              onPress={() => deciding.mutate({ ...deciding.variables, confirmed: conflicts.map(({ id }) => id) })}
            />
          }
        >
          <ConflictNotice request={deciding.variables.request} conflicts={conflicts} />
        </Dialog>
      )}
    </>
  );
}
