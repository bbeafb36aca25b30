import { View } from 'react-native';
import { resourcesOf } from '#rules/conflicts';
import { StatusBadge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { RequestBadges, useRequestNotes } from '@/features/requests/RequestListCard';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatShortTime, formatTime } from '@/utils/format';
import { spokenRequest } from '../RequestBlock';

export function AgendaRow({ span: { request, start }, date, inConflict, onOpen }) {
  const zone = useProject().time_zone;
  const site = useSite();
  const notes = useRequestNotes(request);
  const time = formatShortTime(start.time);
  const halfOfDay = formatTime(start.time).replace(time, '').trim();
  const where = dotted(start.date < date && 'From the night before', ...resourcesOf(request).map(site.nameOf));
  return (
    <Touch
      aria-label={spokenRequest(request, zone, inConflict, notes)}
      onPress={() => onOpen(request)}
      className="min-h-16 flex-row items-center gap-2.5 border-t border-line px-4 py-2.5"
    >
      <View className="min-w-12">
        <Text weight="semibold">{time}</Text>
        {Boolean(halfOfDay) && (
          <Text size="caption" tone="textHint">
            {halfOfDay}
          </Text>
        )}
      </View>
      <TypeIcon type={request.type} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {request.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text size="small" tone="textSoft" numberOfLines={1} className="shrink">
            {where || request.company}
          </Text>
          <RequestBadges request={request} inConflict={inConflict} {...notes} />
        </View>
      </View>
      <StatusBadge status={request.status} />
    </Touch>
  );
}
