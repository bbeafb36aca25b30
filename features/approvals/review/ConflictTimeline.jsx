import { View } from 'react-native';
import { isClosure } from '#rules/conflicts';
import { toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { STATUS_LABELS } from '@/constants/labels';
import { formatClosureSpan } from '@/features/closures/closureWords';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { countOf, dotted, formatHour, formatHours } from '@/utils/format';
import { closedWords } from './ConflictLine';
import { overlapOf, timelineOf } from './timeline';

const MOST_DRAWN = 20;

const percent = (share) => `${share * 100}%`;

function placeOf(span, { shareOf }) {
  const left = shareOf(span.starts_at);
  return { left: percent(left), width: percent(shareOf(span.ends_at) - left) };
}

function Lane({ span, icon, title, detail, bar, clash, timeline }) {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        {icon}
        <Text size="small" weight="semibold" numberOfLines={1} className="flex-1">
          {title}
        </Text>
      </View>
      <View aria-hidden className="h-7 overflow-hidden rounded-sm bg-fill">
        {timeline.ticks.slice(1).map((tick) => (
          <View
            key={tick}
            className="absolute inset-y-0 w-px bg-card"
            style={{ left: percent(timeline.shareOf(tick)) }}
          />
        ))}
        <View className="absolute inset-y-0 min-w-1 rounded-sm border-2" style={[placeOf(span, timeline), bar]} />
        {clash && (
          <View className="absolute inset-y-0 min-w-1 justify-center" style={placeOf(clash, timeline)}>
            <View className="h-3 rounded-full border-2 border-card bg-brand" />
          </View>
        )}
      </View>
      <Text size="caption" tone="textSoft" numberOfLines={2}>
        {detail}
      </Text>
    </View>
  );
}

/** A request over the bookings and closures that it clashes with, with each overlap marked. */
export function ConflictTimeline({ request, conflicts }) {
  const zone = useProject().time_zone;
  const site = useSite();
  const { colors } = useTheme();
  const drawn = conflicts.slice(0, MOST_DRAWN);
  const timeline = timelineOf([request], drawn, zone);
  const hoursOf = (span) => formatHours(span.starts_at, span.ends_at, zone);

  function requestLane(booking, isHeld) {
    const { solid, tint } = colors.type[booking.type];
    return {
      icon: <TypeIcon type={booking.type} size={16} />,
      title: nameOfRequest(booking),
      detail: dotted(hoursOf(booking), STATUS_LABELS[booking.status], booking.company),
      bar: { borderColor: solid, backgroundColor: isHeld ? solid : tint, borderStyle: isHeld ? 'solid' : 'dashed' },
    };
  }

  const closureLane = (closure) => ({
    icon: <Icon name="remove-circle" size={16} tone="textSoft" />,
    title: closedWords(closure, site),
    detail: dotted(closure.reason, formatClosureSpan(closure, zone)),
    bar: { borderColor: colors.fieldBorder, backgroundColor: colors.fieldBorder },
  });

  return (
    <View testID="timeline" className="gap-3 rounded-md border border-line p-3">
      <View aria-hidden className="flex-row">
        {timeline.ticks.map((tick) => (
          <View key={tick} className="flex-1 border-l border-fieldBorder pl-1">
            <Text size="caption" tone="textHint" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {formatHour(toSite(tick, zone).time)}
            </Text>
          </View>
        ))}
      </View>
      <Lane
        {...requestLane(request, false)}
        title="This booking"
        detail={hoursOf(request)}
        span={request}
        timeline={timeline}
      />
      {drawn.map((other) => (
        <Lane
          key={other.id}
          {...(isClosure(other) ? closureLane(other) : requestLane(other, other.status !== 'pending'))}
          span={other}
          clash={overlapOf(request, other)}
          timeline={timeline}
        />
      ))}
      {conflicts.length > drawn.length && (
        <Text size="small" tone="textSoft">
          And {countOf(conflicts.length - drawn.length, 'more conflict')}
        </Text>
      )}
    </View>
  );
}
