import { useCallback, useEffect, useRef, useState } from 'react';
import { useProject } from '@/store/project';
import { useUserScope } from '@/store/UserScope';
import { draftOf, withDraft } from './draft';

/**
 * Keeps what is typed on the device until it is saved or discarded. A draft that a closed app left behind is taken
 * up at once, unless this form has an `origin` of its own, such as a tapped slot: then it is only `offered`.
 */
export function useDraft(form, { defaults, original, units, origin }) {
  const { remembered } = useUserScope();
  const key = `draft.${useProject().id}.${original?.id ?? 'new'}`;
  const isEdit = Boolean(original);
  const [{ resumed, offered }, setFound] = useState(() => {
    const left = remembered.get(key);
    return !origin || left?.origin === origin ? { resumed: left } : { offered: left };
  });
  const finished = useRef(false);

  // A save that may have landed. It stays with the draft, so that sending that after a restart books nothing twice.
  const unanswered = useRef(null);

  const keep = useCallback(
    (values) => {
      const draft = draftOf(values, defaults, { isEdit, units, origin });
      return finished.current || remembered.set(key, draft ? { ...draft, unanswered: unanswered.current } : offered);
    },
    [remembered, key, defaults, isEdit, units, origin, offered],
  );

  useEffect(() => {
    const watching = form.watch(keep);
    return () => watching.unsubscribe();
  }, [form, keep]);

  useEffect(() => {
    unanswered.current = resumed?.unanswered;
    if (resumed) form.reset(withDraft(defaults, resumed, units), { keepDefaultValues: true });
  }, [form, defaults, resumed, units]);

  return {
    resumed,
    offered,
    getUnanswered: () => unanswered.current,
    setUnanswered(save) {
      unanswered.current = save;
      return keep(form.getValues());
    },
    takeOffered: () => setFound({ resumed: offered }),
    startOver() {
      setFound({});
      form.reset(defaults);
    },
    /** Call it when the form is saved or discarded. A draft that was only offered stays for next time. */
    finish() {
      finished.current = true;
      return remembered.set(key, offered);
    },
  };
}
