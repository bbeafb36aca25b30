import { useMutation, useQuery } from '@tanstack/react-query';
import { Refusal } from '#rules/failures';
import { billing } from '@/gateways/billing';
import { useOutbox, useOutboxItems } from '@/store/outbox/useOutbox';
import { personQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

const isReceipt = (item) => item.kind === 'verify_receipt';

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
  return useMutation({
    async mutationFn(input) {
      // Nobody is sent to pay while a payment could not be confirmed.
      await api.invoke('verify-receipt', { receipt: null });
      const receipts = await fromStore(getReceipts(input));
      if (receipts.length === 0) throw new Refusal(404, 'nothing_to_restore');
      for (const receipt of receipts) {
        const queued = outbox.store.getState().items.find((item) => isReceipt(item) && item.args.receipt === receipt);
        if (queued) await outbox.retry(queued.id);
        else await outbox.add({ kind: 'verify_receipt', args: { receipt }, summary: 'Your purchase' });
      }
    },
  });
}

export const usePurchase = () => useStoreMutation(async (planId) => [await billing.purchase(planId)]);
export const useRestore = () => useStoreMutation(() => billing.restore());
