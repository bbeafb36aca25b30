import { router } from 'expo-router';
import { View } from 'react-native';
import { resourcesOf } from '#rules/conflicts';
import { toSite } from '#rules/time';
import { Badge, StatusBadge, WaitingBadge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { marksOf } from '@/features/approvals/marks';
import { CONFLICT_MARK } from '@/features/calendar/BlockFace';
import { spokenRequest } from '@/features/calendar/RequestBlock';
import { useUnreadCounts } from '@/features/comments/useUnreadCounts';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatDay, formatHours, formatSpan } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { numberOf } from './requestWrites';

const openDetail = (request) => router.push(projectPath(request.project_id, `requests/${request.id}`));

/** A request's `marks` and its count of `unread` comments. */
export const useRequestNotes = (request) => ({
  marks: marksOf(request, Date.now()),
  unread: useUnreadCounts()[request.id],
});

/** Whatever stands out about a request beside its status. */
export function RequestBadges({ request, inConflict, marks, unread }) {
  return (
    <>
      {inConflict && <Badge {...CONFLICT_MARK} />}
      {marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
      {unread > 0 && <Badge label={`${unread} new`} icon="chatbubble" tone="onBrand" fill="brand" />}
      {request.unsent && <WaitingBadge />}
    </>
  );
}

/** A request in any list. `withDay` is for a list that does not already say the day. */
export function RequestListCard({ request, withDay, inConflict, onOpen = openDetail }) {
  const zone = useProject().time_zone;
  const site = useSite();
  const notes = useRequestNotes(request);
  const day = withDay && formatDay(toSite(request.starts_at, zone).date, zone);
  const { solid } = useTheme().colors.type[request.type];
  return (
    <Touch
      aria-label={spokenRequest(request, zone, inConflict, { ...notes, day })}
      onPress={() => onOpen(request)}
      className="flex-row overflow-hidden rounded-md border border-line bg-card"
    >
      <View className="w-1.5" style={{ backgroundColor: solid }} />
      <View className="flex-1 gap-1 p-3">
        <View className="flex-row items-center gap-2">
          <TypeIcon type={request.type} size={18} />
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {request.title}
          </Text>
          <StatusBadge status={request.status} />
        </View>
        <Text size="small" numberOfLines={1}>
          {(withDay ? formatSpan : formatHours)(request.starts_at, request.ends_at, zone)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text size="small" tone="textSoft" numberOfLines={1} className="shrink grow">
            {dotted(numberOf(request), request.company, ...resourcesOf(request).map(site.nameOf))}
          </Text>
          <RequestBadges request={request} inConflict={inConflict} {...notes} />
        </View>
      </View>
    </Touch>
  );
}
