import { View } from 'react-native';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useOutbox, useOutboxItems } from '@/store/outbox/useOutbox';
import { countOf } from '@/utils/format';

/** A receipt that is still in the outbox: on its way, or refused. */
export function ReceiptNotice({ item }) {
  const outbox = useOutbox();
  if (item.state !== 'refused') {
    return (
      <Banner
        icon="cloud-upload-outline"
        title="Confirming your purchase"
        text="Your receipt is safe on this device, and is sent again until Gateboard has it. You need not pay again."
      >
        <Button label="Send now" look="card" onPress={outbox.flush} />
      </Banner>
    );
  }
  return (
    <FailureBanner error={item.failure}>
      <View className="flex-row gap-2">
        <Button label="Dismiss" look="card" onPress={() => outbox.discard(item.id)} className="flex-1" />
        <Button label="Send again" onPress={() => outbox.retry(item.id)} className="flex-1" />
      </View>
    </FailureBanner>
  );
}

/** After an upgrade: the work on this device that was refused while the plan had ended. */
export function HeldWork() {
  const outbox = useOutbox();
  const held = useOutboxItems((item) => item.state === 'refused' && item.failure.key === 'plan_expired');
  if (held.length === 0) return null;
  return (
    <Banner
      kind="warning"
      title={`${countOf(held.length, 'change')} not sent`}
      text="This work was kept while the project was read-only."
    >
      <Button label="Send it now" onPress={() => held.forEach((item) => outbox.retry(item.id))} />
    </Banner>
  );
}
