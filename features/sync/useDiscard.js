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
    // A try that is under way, or whose answer was lost, cannot be called back.
    const text =
      item.state === 'refused'
        ? `“${item.summary}” is only on this device. It goes for good${others}.`
        : `“${item.summary}” goes from this device for good${others}. If a try got through on a weak signal, the site keeps it.`;
    if (await ask({ title: 'Discard this?', text, confirm: 'Discard', danger: true })) await outbox.discard(item.id);
  };
}
