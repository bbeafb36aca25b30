import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserScope } from '../UserScope';

export const useOutbox = () => useUserScope().outbox;

/** The queued writes that pass the test, oldest first. */
export function useOutboxItems(test) {
  return useStore(
    useOutbox().store,
    useShallow((state) => state.items.filter(test)),
  );
}
