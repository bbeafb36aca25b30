import { View } from 'react-native';
import { toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { STATUS_ICONS, STATUS_LABELS, TYPE_LABELS } from '@/constants/labels';
import { formatHours, formatShortTime } from '@/utils/format';

const LINE = 16;

/** Approved is solid, pending is dashed and the rest are a tint. */
function lookOf(request, colors) {
  const { solid, tint } = colors.type[request.type];
  if (request.status === 'approved') return { ink: colors.onSolid, backgroundColor: solid, borderColor: solid };
  if (request.status === 'pending')
    return { ink: solid, backgroundColor: colors.card, borderColor: solid, borderStyle: 'dashed' };
  return { ink: solid, backgroundColor: tint, borderColor: tint };
}

/** What a screen reader says for a request on the calendar. */
export function spokenRequest(request, zone, inConflict) {
  return [
    request.title,
    TYPE_LABELS[request.type],
    formatHours(request.starts_at, request.ends_at, zone),
    STATUS_LABELS[request.status],
    inConflict && 'conflict',
    request.unsent && 'waiting to sync',
  ]
    .filter(Boolean)
    .join(', ');
}

export function RequestBlock({ request, zone, frame, inConflict, onOpen }) {
  const { ink, ...look } = lookOf(request, useTheme().colors);
  const lines = Math.floor((frame.height - 8) / LINE) - 1;
  const lettering = { size: 'caption', tone: ink, allowFontScaling: false };
  return (
    <Touch
      aria-label={spokenRequest(request, zone, inConflict)}
      onPress={() => onOpen(request)}
      className="absolute overflow-hidden rounded-sm border-2 px-1 py-0.5"
      style={[frame, look]}
    >
      <View className="flex-row items-center gap-1">
        <TypeIcon type={request.type} size={14} color={ink} />
        <Text {...lettering} numberOfLines={1} className="flex-1">
          {formatShortTime(toSite(request.starts_at, zone).time)}
        </Text>
        {inConflict && <Icon name="warning" size={14} tone={ink} />}
        <Icon name={request.unsent ? 'cloud-upload-outline' : STATUS_ICONS[request.status]} size={14} tone={ink} />
      </View>
      <Text {...lettering} weight="bold" numberOfLines={Math.min(lines, 2)}>
        {request.title}
      </Text>
      {lines > 2 && request.company && (
        <Text {...lettering} numberOfLines={1}>
          {request.company}
        </Text>
      )}
    </Touch>
  );
}
