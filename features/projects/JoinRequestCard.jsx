import { View } from 'react-native';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Fact';
import { Text } from '@/components/Text';
import { useWithdrawJoinRequest } from './queries';

const WAITING = { icon: 'hourglass-outline', text: 'Waiting for an admin to let you in', action: 'Stop asking' };
const DECLINED = { icon: 'close', text: 'You were not let in. Speak to the site office.', action: 'Dismiss' };

export function JoinRequestCard({ joinRequest }) {
  const withdrawing = useWithdrawJoinRequest(joinRequest);
  const { icon, text, action } = joinRequest.declined ? DECLINED : WAITING;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} size={48} />
        <View className="flex-1">
          <Text size="heading" weight="semibold" numberOfLines={2}>
            {joinRequest.project_name}
          </Text>
          <Text size="small" tone="textSoft">
            {text}
          </Text>
        </View>
      </View>
      <FailureBanner error={withdrawing.error} />
      <Button label={action} look="soft" busy={withdrawing.isPending} onPress={() => withdrawing.mutate()} />
    </Card>
  );
}
