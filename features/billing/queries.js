import { useQuery } from '@tanstack/react-query';
import { Refusal } from '#rules/failures';
import { usePersonMutation } from '@/features/projects/queries';
import { billing } from '@/gateways/billing';
import { useOutbox, useOutboxItems } from '@/store/outbox/useOutbox';
import { personQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

const isReceipt = (item) => item.kind === 'verify_receipt';
const verify = (receipt) => api.invoke('verify-receipt', { receipt });

/** Whatever else a store's library throws means that the store could not be reached. */
const fromStore = (call) =>
  call.catch((error) =>
    Promise.reject(error instanceof Refusal ? error : new Refusal(503, 'store_unreachable', {}, error)),
  );

/** The signed-in person's own plan, by the server's clock. */
export const usePlan = () => useQuery(personQuery(['plan'], { queryFn: () => api.rpc('my_plan') }));

/** Prices are never shown from an earlier day. */
export function useStorePlans() {
  return useQuery({
    queryKey: ['store', 'plans'],
    queryFn: () => fromStore(billing.getPlans()),
    meta: { fleeting: true },
  });
}

/** Purchases that the server has not confirmed yet. */
export const useUnconfirmedReceipts = () => useOutboxItems(isReceipt);

/** Gets receipts from the store and hands them to the outbox, which keeps each until the server has answered. */
function useStoreMutation(getReceipts) {
  const outbox = useOutbox();

  function send(receipt) {
    const queued = outbox.store.getState().items.find((item) => isReceipt(item) && item.args.receipt === receipt);
    if (queued) return outbox.retry(queued.id);
    // A device too full to keep the receipt can still send it now.
    return outbox
      .add({ kind: 'verify_receipt', args: { receipt }, summary: 'Your purchase' })
      .catch(() => verify(receipt));
  }

  return usePersonMutation(async (input) => {
    // Nobody is sent to pay while a payment could not be confirmed.
    await verify(null);
    const receipts = await fromStore(getReceipts(input));
    if (receipts.length === 0) throw new Refusal(404, 'nothing_to_restore');
    for (const receipt of receipts) await send(receipt);
  });
}

export const usePurchase = () => useStoreMutation(async (planId) => [await billing.purchase(planId)]);
export const useRestore = () => useStoreMutation(() => billing.restore());
