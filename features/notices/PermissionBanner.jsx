import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useRemembered } from '@/store/useRemembered';
import { usePushPermission } from './usePushPermission';

/** Says so whenever this device will show no push. */
export function PermissionBanner() {
  const { permission, turnOn } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  if (permission === 'unsupported') {
    return (
      <Banner
        icon="phone-portrait-outline"
        title="Notifications come to the phone app"
        text="These settings apply there. Here, every notice is in your Inbox."
      />
    );
  }
  return (
    <Banner
      kind="warning"
      icon="notifications-off"
      title="Notifications are off on this device"
      text="Nothing will reach your lock screen. Notices still come to your Inbox."
    >
      <Button label={permission === 'blocked' ? 'Open Settings' : 'Turn on notifications'} onPress={turnOn} />
    </Banner>
  );
}

/** Offers push above the notices that it would have brought, until the person answers. */
export function PushOffer({ className }) {
  const { permission, turnOn } = usePushPermission();
  const [dismissed, setDismissed] = useRemembered('pushOfferDismissed', false);
  if (permission !== 'askable' || dismissed) return null;
  return (
    <Banner
      icon="notifications"
      title="Get these on your lock screen"
      text="Hear of approvals, moves and comments as they happen."
      className={className}
    >
      <View className="flex-row gap-2">
        <Button label="Not now" look="card" onPress={() => setDismissed(true)} className="flex-1" />
        <Button label="Turn on" onPress={turnOn} className="flex-1" />
      </View>
    </Banner>
  );
}
