import { View } from 'react-native';
import { resourcesOf } from '#rules/conflicts';
import { Badge, StatusBadge, WaitingBadge } from '@/components/Badge';
import { FailureBanner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { STATUS_LABELS, TYPE_LABELS } from '@/constants/labels';
import { useUnreadCounts } from '@/features/comments/useUnreadCounts';
import { nameOfRequest, numberOf } from '@/features/requests/requestWrites';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatAmount, formatSpan } from '@/utils/format';
import { ActionRow } from './ActionRow';
import { useHasSettled } from './useHasSettled';

/**
 * A request in a list, with the buttons that deal with it there. A `mark` stands in place of its status, and
 * `from` in place of a company that it lacks.
 */
export function DeskCard({ request, place, mark, from, desk, onOpen, isOpen, children, ...buttons }) {
  const { time_zone, units } = useProject();
  const site = useSite();
  const unread = useUnreadCounts()[request.id];
  const { solid } = useTheme().colors.type[request.type];
  const hasSettled = useHasSettled(place, place);
  const span = formatSpan(request.starts_at, request.ends_at, time_zone);
  const amount = (value, measure) => value && formatAmount(value, measure, units).replace(' ', '\u00a0');
  const facts = dotted(
    numberOf(request),
    request.company || from,
    ...resourcesOf(request).map(site.nameOf),
    amount(request.load_kg, 'weight'),
    amount(request.volume_m3, 'volume'),
  );
  const spoken = [request.title, TYPE_LABELS[request.type], span, facts, STATUS_LABELS[request.status], mark?.label]
    .concat(unread > 0 && `${unread} new`, request.unsent && 'waiting to sync')
    .filter(Boolean);

  return (
    <View
      role="group"
      aria-label={nameOfRequest(request)}
      className={`flex-row overflow-hidden rounded-md border bg-card ${isOpen ? 'border-brand' : 'border-line'}`}
    >
      <View className="w-1.5" style={{ backgroundColor: solid }} />
      <View className="flex-1 gap-2.5 p-3">
        <Touch aria-label={spoken.join(', ')} onPress={() => onOpen(request)} className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="shrink flex-row items-center gap-1.5">
              <TypeIcon type={request.type} size={18} />
              <Text size="small" weight="semibold" tone={solid} className="shrink">
                {span}
              </Text>
            </View>
            {mark ? <Badge {...mark} /> : <StatusBadge status={request.status} />}
          </View>
          <Text size="heading" weight="bold" numberOfLines={2}>
            {request.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text size="small" tone="textSoft" numberOfLines={2} className="shrink grow">
              {facts}
            </Text>
            {unread > 0 && <Badge label={`${unread} new`} icon="chatbubble" tone="onBrand" fill="brand" />}
            {request.unsent && <WaitingBadge />}
          </View>
        </Touch>
        {children}
        <FailureBanner error={desk.failureOf(request)} />
        <ActionRow request={request} desk={desk} inert={!hasSettled} {...buttons} />
      </View>
    </View>
  );
}
