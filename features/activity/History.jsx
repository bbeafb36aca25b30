import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Loaded, Skeleton } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { formatMoment } from '@/utils/format';
import { EventSentence, iconOfEvent } from './EventSentence';
import { useHistory } from './queries';

export function History({ request }) {
  const zone = useProject().time_zone;
  const history = useHistory(request);
  if (!request.number) return null;
  return (
    <Card title="Activity">
      <Loaded query={history} skeleton={<Skeleton rows={1} />}>
        {(events) =>
          events.map((event) => (
            <View key={event.id} className="flex-row gap-3">
              <Icon name={iconOfEvent(event)} size={18} tone="textHint" />
              <Text size="small" tone="textSoft" className="flex-1">
                <EventSentence event={event} /> · {formatMoment(event.at, zone)}
              </Text>
            </View>
          ))
        }
      </Loaded>
    </Card>
  );
}
