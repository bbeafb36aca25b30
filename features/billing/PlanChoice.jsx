import { View } from 'react-native';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChosenMark } from '@/components/form/ChosenMark';
import { Skeleton } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';

function Offer({ plan, chosen, onPress }) {
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={`${plan.name}, ${plan.price} a ${plan.period}`}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-lg border-2 bg-card p-4 ${chosen ? 'border-brand' : 'border-line'}`}
    >
      <ChosenMark chosen={chosen} />
      <Text size="heading" weight="semibold" className="flex-1">
        {plan.name}
      </Text>
      <View className="items-end">
        <Text size="heading" weight="bold">
          {plan.price}
        </Text>
        <Text size="caption" tone="textSoft">
          a {plan.period}
        </Text>
      </View>
    </Touch>
  );
}

/** The store's plans, or why there are none. */
export function PlanChoice({ offers, value, onChange }) {
  if (offers.error?.key === 'no_store') {
    const text =
      'A plan cannot be bought here, because this build is not connected to an app store. Whoever runs your Gateboard service can give you one.';
    return <Banner title="No store in this build" text={text} />;
  }
  if (offers.isPending) return <Skeleton rows={2} />;
  if (!offers.data?.length) {
    return (
      <FailureBanner error={offers.error ?? { key: 'store_unreachable' }}>
        <Button label="Retry" icon="refresh" look="card" busy={offers.isFetching} onPress={() => offers.refetch()} />
      </FailureBanner>
    );
  }
  return (
    <>
      <Text role="heading" aria-level={2} size="heading" weight="semibold" className="px-1 pt-2">
        Upgrade for unlimited projects
      </Text>
      <View role="radiogroup" aria-label="Plan" className="gap-2">
        {offers.data.map((plan) => (
          <Offer key={plan.id} plan={plan} chosen={plan.id === value} onPress={() => onChange(plan.id)} />
        ))}
      </View>
      <Text size="small" tone="textSoft" className="px-1">
        You pay through your app store. The subscription renews until you cancel it there.
      </Text>
    </>
  );
}
