import { ask, toast } from '@/components/Prompts';
import { useDecision } from '@/features/approvals/queries';
import { savingDecision } from '@/features/approvals/useSaveAndApprove';
import { useProject } from '@/store/project';
import { formatSpan } from '@/utils/format';
import { nameOfRequest } from '../requestWrites';

/** An admin's move of an approved request to a free time, in one step. Gives `{ move(slot), busy, failure }`. */
export function useMoveAndApprove(request) {
  const zone = useProject().time_zone;
  const deciding = useDecision();

  async function move(slot) {
    const when = formatSpan(slot.starts_at, slot.ends_at, zone);
    const question = {
      title: `Move ${nameOfRequest(request)}?`,
      text: `${when}\n\nIt stays approved, and its people are told.`,
    };
    if (!(await ask({ ...question, confirm: 'Move and approve', cancel: 'Leave it' }))) return;
    // Not onSuccess, which is dropped once the conflict has left the screen. A failure shows from the mutation.
    deciding.mutateAsync(savingDecision(request, slot)).then(
      () => toast(`Moved to ${when}, and approved.`),
      () => {},
    );
  }

  const failure = deciding.error?.key === 'conflicts' ? { key: 'slot_taken' } : deciding.error;
  return { move, busy: deciding.isPending, failure };
}
