import { useEffect, useState } from 'react';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { toast } from '@/components/Prompts';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { PlanCard } from './PlanCard';
import { PlanChoice } from './PlanChoice';
import { usePlan, usePurchase, useRestore, useStorePlans, useUnconfirmedReceipts } from './queries';
import { HeldWork, ReceiptNotice } from './WaitingWork';

function Checkout({ planId }) {
  const { error, isPending, mutate } = usePurchase();
  return (
    <>
      <FailureBanner error={error} kind={error?.key === 'purchase_cancelled' ? 'warning' : 'danger'} />
      <Button main label={error ? 'Try again' : 'Upgrade'} busy={isPending} onPress={() => mutate(planId)} />
    </>
  );
}

function Restore() {
  const { error, isPending, mutate } = useRestore();
  return (
    <>
      <FailureBanner error={error} />
      <Button label="Restore purchases" look="plain" busy={isPending} onPress={() => mutate()} />
    </>
  );
}

export function BillingScreen() {
  const plan = usePlan();
  const offers = useStorePlans();
  const receipts = useUnconfirmedReceipts();
  const [chosen, setChosen] = useState();
  const planId = chosen ?? offers.data?.[0]?.id;
  // While a receipt is on its way, nothing invites a second payment.
  const buying = plan.data && plan.data.plan !== 'paid' && receipts.every((item) => item.state === 'refused');

  const confirmed = receipts.some((item) => item.state === 'sent');
  useEffect(() => {
    if (confirmed) toast('Your purchase is confirmed.');
  }, [confirmed]);

  return (
    <TaskScreen title="Billing" backTo="/projects" footer={buying && planId && <Checkout planId={planId} />}>
      <Loaded query={plan}>
        {(current) => (
          <Page>
            <PlanCard plan={current} />
            {receipts.map((item) => (
              <ReceiptNotice key={item.id} item={item} />
            ))}
            {current.plan === 'paid' && <HeldWork />}
            {buying && <PlanChoice offers={offers} value={planId} onChange={setChosen} />}
            {offers.data && <Restore />}
          </Page>
        )}
      </Loaded>
    </TaskScreen>
  );
}
