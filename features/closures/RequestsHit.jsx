import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { hasFailed } from '@/features/requests/useConflicts';
import { countOf } from '@/utils/format';
import { useRequestsHit } from './queries';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

function headingFor(query) {
  if (hasFailed(query))
    return ['cloud-offline-outline', 'textSoft', 'The bookings it hits will show when you have a signal.'];
  if (!query.data) return ['search', 'textSoft', 'Looking for the bookings it hits…'];
  if (query.data.count === 0) return ['checkmark-circle', 'success', 'It hits no bookings'];
  return ['warning', 'warning', `It hits ${countOf(query.data.count, 'booking')}`];
}

/** The pending and approved requests that fall inside a closure, or a draft of one. */
export function RequestsHit({ closure }) {
  const query = useRequestsHit(closure);
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const { count = 0, requests = [] } = query.data ?? {};
  const [icon, tone, heading] = headingFor(query);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} tone={tone} />
        <Text size="small" weight="semibold" tone={tone} className="flex-1">
          {heading}
        </Text>
      </View>
      {requests.slice(0, most).map((request) => (
        <RequestListCard key={request.id} request={request} withDay />
      ))}
      {requests.length > most && (
        <Button look="plain" label="Show more" onPress={() => setMost(most + SHOWN_PER_TAP)} />
      )}
      {requests.length <= most && count > requests.length && (
        <Text size="small" tone="textSoft">
          {`These are the first ${requests.length}. The calendar marks them all.`}
        </Text>
      )}
    </View>
  );
}
