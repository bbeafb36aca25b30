import { ask } from '@/components/Prompts';
import { dependentsOf } from '@/store/outbox/dependencies';
import { useOutbox } from '@/store/outbox/useOutbox';
import { countOf } from '@/utils/format';

/** Gives a function that drops an unsent write, after asking. */
export function useDiscard() {
  const outbox = useOutbox();
  return async (item) => {
    const { length } = dependentsOf(item, outbox.store.getState().items);
    const others = length ? `, with the ${countOf(length, 'change')} that came after it` : '';
    const text = `“${item.summary}” is only on this device. It goes for good${others}.`;
    if (await ask({ title: 'Discard this?', text, confirm: 'Discard', danger: true })) await outbox.discard(item.id);
  };
}
