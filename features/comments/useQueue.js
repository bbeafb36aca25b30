import { toast } from '@/components/Prompts';
import { sentenceFor } from '@/constants/refusals';
import { useOutbox } from '@/store/outbox/useOutbox';

/** Gives a function that hands a write to the outbox. It resolves to whether that worked, and says why if not. */
export function useQueue() {
  const outbox = useOutbox();
  return (write) =>
    outbox.add(write).then(Boolean, (error) => {
      toast(sentenceFor(error));
      return false;
    });
}
