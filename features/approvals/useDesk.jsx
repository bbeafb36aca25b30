import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Refusal } from '#rules/failures';
import { formerValues } from '#rules/request';
import { isoOf } from '#rules/time';
import { ask, toast } from '@/components/Prompts';
import { arrival, cancelDrop, nameOfRequest } from '@/features/requests/requestWrites';
import { PeoplePicker } from '@/features/team/PeoplePicker';
import { useOutbox } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { formatSpan } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { ArrivalDialog } from './gate/ArrivalDialog';
import { CompleteDialog, CorrectionDialog } from './gate/ActualsDialog';
import { isFarOff } from './marks';
import { useDecision } from './queries';
import { ReasonDialog } from './ReasonDialog';
import { ReviewDialog } from './review/ReviewDialog';
import { savingDecision } from './useSaveAndApprove';

export const needsReview = (review) => Boolean(review?.former) || review?.conflicts?.length > 0;

/** What to show the admin after an approval or a restore was refused, or null where looking again cannot help. */
function reviewAfter({ key, details }, request, shown) {
  if (key === 'conflicts') return { request, conflicts: details.conflicts, isNews: shown.length > 0 };
  if (key !== 'stale' || details.request.status !== request.status) return null;
  return { request: details.request, conflicts: [], former: formerValues(request, details.request) };
}

/**
 * Carries out the actions on any number of requests. Render its `dialog` outside their cards, so that what is being
 * typed outlives a card that someone else takes off the list.
 */
export function useDesk() {
  const zone = useProject().time_zone;
  const outbox = useOutbox();
  const deciding = useDecision();
  const [open, setOpen] = useState(null);
  const [states, setStates] = useState({});
  // A ref, because a gloved double tap lands before the next render.
  const underWay = useRef(new Set());

  const note = (request, state) => setStates((all) => ({ ...all, [request.id]: state }));
  /** An answer can come after the admin has moved on to another request's dialog, and must leave that alone. */
  const showFor = (request, next) => setOpen((shown) => (shown && shown.request.id !== request.id ? shown : next));

  async function attempt(action, request, work) {
    if (underWay.current.has(request.id)) return;
    underWay.current.add(request.id);
    note(request, { action });
    try {
      await work();
      note(request, undefined);
    } catch (failure) {
      note(request, { failure });
    }
    underWay.current.delete(request.id);
  }

  const decide = (action, request, { slot, ...more } = {}) =>
    attempt(action, request, async () => {
      try {
        await deciding.mutateAsync(slot ? savingDecision(request, slot) : { request, action, ...more });
        showFor(request, null);
      } catch (failure) {
        if (failure.key === 'wrong_status') {
          showFor(request, null);
          return toast(`${nameOfRequest(request)} is already ${failure.details.status}.`);
        }
        if (slot && failure.key === 'conflicts') throw new Refusal(409, 'slot_taken');
        const review = ['approve', 'restore'].includes(action) && reviewAfter(failure, request, more.confirmed ?? []);
        if (!review) throw failure;
        showFor(request, { action, ...review });
      }
    });

  async function stampArrival(request) {
    const now = Date.now();
    const question = {
      title: 'Did it arrive just now?',
      text: `${nameOfRequest(request)} is booked for another time: ${formatSpan(request.starts_at, request.ends_at, zone)}.`,
      confirm: 'It is here now',
    };
    if (!isFarOff(request, now) || (await ask(question))) await outbox.add(arrival(request, isoOf(now)));
  }

  /** `request` is the copy on the screen. `review` holds its known `conflicts`, and `former` if it changed while shown. */
  function start(action, request, review) {
    if (underWay.current.has(request.id)) return;
    note(request, undefined);
    if (action === 'edit') router.push(projectPath(request.project_id, `requests/${request.id}/edit`));
    else if (action === 'arrive') attempt(action, request, () => stampArrival(request));
    else if (action === 'drop_cancel') attempt(action, request, () => outbox.add(cancelDrop(request)));
    else if (action === 'void' && request.cancel_asked_at) decide(action, request, { reason: request.cancel_reason });
    else if (action === 'restore' || (action === 'approve' && !needsReview(review))) decide(action, request);
    else setOpen({ action, request, former: review?.former, conflicts: review?.conflicts ?? [] });
  }

  const busyWith = (request) => states[request.id]?.action;
  const failureOf = (request) => states[request.id]?.failure;

  function dialogFor({ action, request, ...review }) {
    function onClose() {
      setOpen(null);
      if (!busyWith(request)) note(request, undefined);
    }
    const about = { request, onClose };
    switch (action) {
      case 'approve':
      case 'restore':
        return (
          <ReviewDialog
            key={request.updated_at}
            {...about}
            {...review}
            busy={Boolean(busyWith(request))}
            failure={failureOf(request)}
            onDecide={(answer) => decide(action, request, answer)}
            onReject={action === 'approve' ? () => start('reject', request) : undefined}
          />
        );
      case 'assign':
        return (
          <PeoplePicker
            title="Assign to"
            none="Nobody"
            value={request.assignee_id}
            onChange={(assignee_id) => decide(action, request, { assignee_id })}
            onClose={onClose}
          />
        );
      case 'complete':
        return <CompleteDialog {...about} />;
      case 'correct':
        return request.status === 'completed' ? <CorrectionDialog {...about} /> : <ArrivalDialog {...about} />;
      default:
        return <ReasonDialog {...about} action={action} />;
    }
  }

  return {
    start,
    busyWith,
    failureOf: (request) => (open?.request.id === request.id ? undefined : failureOf(request)),
    dialog: open && dialogFor(open),
  };
}
