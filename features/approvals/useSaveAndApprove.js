import { randomUUID } from 'expo-crypto';
import { createElement, useRef, useState } from 'react';
import { Refusal, Unreachable } from '#rules/failures';
import { changedFields } from '#rules/request';
import { useOutbox } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { useDecision } from './queries';
import { ReviewDialog } from './review/ReviewDialog';

/** The decision that saves these fields and approves the result. */
export const savingDecision = (request, fields, operationId = randomUUID()) => ({
  action: 'save_and_approve',
  request,
  operation_id: operationId,
  project_id: request.project_id,
  follows: request.unsent,
  fields,
});

/**
 * For an admin's request form. Gives `{ saveAndApprove(original, fields), dialog }`: `original` is null for a new
 * request; the call resolves to the saved request or throws a failure; the form renders `dialog`, which asks about conflicts.
 * Its `earlierTries()` is for a form that goes on to save another way: see `createRequest`.
 */
export function useSaveAndApprove({ getUnanswered, setUnanswered }) {
  const project = useProject();
  const outbox = useOutbox();
  const deciding = useDecision();
  const [question, setQuestion] = useState(null);
  // What an unanswered try turned out to have saved. From then on the form edits that.
  const landed = useRef(null);

  async function send(original, fields, confirmed) {
    // A try whose answer never came may have landed, so the next one goes under the same ids.
    const isRepeat = Boolean(getUnanswered());
    const ids = getUnanswered() ?? { request: randomUUID(), operation: randomUUID(), tried: [] };
    await setUnanswered({ ...ids, tried: [...ids.tried, fields] });
    const decision = original
      ? savingDecision(original, changedFields(original, fields), ids.operation)
      : savingDecision({ id: ids.request, project_id: project.id }, fields, ids.operation);
    const saved = await deciding.mutateAsync({ ...decision, confirmed }).catch((error) => {
      if (!(error instanceof Unreachable)) setUnanswered(null);
      throw error;
    });
    setUnanswered(null);
    const typedSince = isRepeat && Object.keys(changedFields(saved, fields)).length > 0;
    if (typedSince) landed.current = saved;
    return { saved, isBehind: typedSince };
  }

  const askAbout = (request, conflicts) =>
    new Promise((resolve) => setQuestion({ request, conflicts, resolve })).finally(() => setQuestion(null));

  async function saveAndApprove(opened, fields, confirmed = []) {
    const original = landed.current ?? opened;
    const isQueued = (item) => item.state === 'waiting' && original?.unsent?.includes(item.id);
    if (outbox.store.getState().items.some(isQueued)) throw new Refusal(409, 'still_syncing');
    try {
      const { saved, isBehind } = await send(original, fields, confirmed);
      return isBehind ? saveAndApprove(saved, fields) : saved;
    } catch (error) {
      if (error.key !== 'conflicts') throw error;
      const { conflicts } = error.details;
      const answer = await askAbout({ ...original, ...fields }, conflicts);
      if (!answer) throw error;
      return saveAndApprove(original, { ...fields, ...answer.slot }, answer.confirmed);
    }
  }

  const dialog =
    question &&
    createElement(ReviewDialog, {
      request: question.request,
      conflicts: question.conflicts,
      onDecide: question.resolve,
      onClose: () => question.resolve(null),
    });
  const earlierTries = () => ({ landed: landed.current, unanswered: getUnanswered() });
  return { saveAndApprove, earlierTries, dialog };
}
