import { View } from 'react-native';
import { timeOf, toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { STATUS_ICONS } from '@/constants/labels';
import { marksOf } from '@/features/approvals/marks';
import { CONFLICT_MARK, Flag, lookOf, timeLabel } from '@/features/calendar/BlockFace';
import { Hatch } from '@/features/calendar/Closed';
import { spokenRequest } from '@/features/calendar/RequestBlock';
import { useProject } from '@/store/project';
import { formatHour } from '@/utils/format';
import { NAME_WIDTH, ROW_PADDING } from './wallLayout';
import { WallText, useUnit } from './WallText';

export const HOURS_HEIGHT = 34;
const TITLE_SIZE = 21;

function WallBlock({ block: { request, start, until }, frame, inConflict, now }) {
  const unit = useUnit();
  const zone = useProject().time_zone;
  const { ink, ...look } = lookOf(request, useTheme().colors);
  const marks = marksOf(request, now);
  const flags = inConflict ? [CONFLICT_MARK, ...marks] : marks;
  const roomForIcons = Math.max(1, Math.floor((frame.width / unit - 88) / 24));
  const lines = Math.max(1, Math.floor((frame.height / unit - 30) / (TITLE_SIZE * 1.2)));
  const box = { borderRadius: 10 * unit, borderWidth: 2 * unit, paddingHorizontal: 5 * unit, paddingTop: 2 * unit };
  return (
    <View
      accessible
      role="img"
      aria-label={spokenRequest(request, zone, inConflict, { marks })}
      className="absolute overflow-hidden"
      style={[frame, look, box]}
    >
      <View className="flex-row items-center" style={{ gap: 3 * unit }}>
        <TypeIcon type={request.type} size={18 * unit} color={ink} />
        <WallText size={18} tone={ink} className="flex-1">
          {timeLabel(start.time, until)}
        </WallText>
        {flags.slice(0, roomForIcons).map(({ label, ...flag }) => (
          <Flag key={label} {...flag} size={20 * unit} />
        ))}
        {flags.length < roomForIcons && <Icon name={STATUS_ICONS[request.status]} size={19 * unit} tone={ink} />}
      </View>
      <WallText size={TITLE_SIZE} weight="bold" tone={ink} numberOfLines={Math.min(lines, 2)}>
        {request.title}
      </WallText>
      {lines > 2 && Boolean(request.company) && (
        <WallText size={18} tone={ink}>
          {request.company}
        </WallText>
      )}
    </View>
  );
}

function WallClosure({ closure, frame }) {
  const unit = useUnit();
  return (
    <View className="absolute overflow-hidden" style={[frame, { borderRadius: 10 * unit }]}>
      <Hatch step={Math.round(22 * unit)} />
      <View style={{ padding: 8 * unit }}>
        <WallText size={TITLE_SIZE} weight="bold" numberOfLines={2}>
          <Icon name="lock-closed" size={18 * unit} /> Closed: {closure.reason}
        </WallText>
      </View>
    </View>
  );
}

/** Some hours of some lanes, with time running across. */
export function WallPage({ page: { window, rows }, width, now, conflictsOf }) {
  const unit = useUnit();
  const { minutes } = toSite(now, useProject().time_zone);
  const names = NAME_WIDTH * unit;
  const xOf = (at) => names + ((at - window.from) / (window.to - window.from)) * (width - names);
  const hours = Array.from({ length: (window.to - window.from) / 60 }, (_, hour) => window.from + hour * 60);

  function frameOf({ from, to, track = 0, tracks = 1 }, row) {
    const height = ((row.height - ROW_PADDING) / tracks) * unit;
    const gap = 3 * unit;
    return { left: xOf(from), width: xOf(to) - xOf(from) - gap, top: 5 * unit + track * height, height: height - gap };
  }

  return (
    <View>
      <View style={{ height: HOURS_HEIGHT * unit }} />
      {hours.map((hour) => (
        <View key={hour} aria-hidden className="absolute inset-y-0 border-l border-card" style={{ left: xOf(hour) }}>
          <WallText size={21} tone="textHint" style={{ paddingLeft: 4 * unit }}>
            {formatHour(timeOf(hour))}
          </WallText>
        </View>
      ))}
      {rows.map((row) => (
        <View
          key={row.key}
          role="group"
          aria-label={row.name}
          className="justify-center border-t border-line"
          style={{ height: row.height * unit }}
        >
          <WallText
            size={row.name.length > 16 ? 21 : 27}
            weight="bold"
            numberOfLines={row.name.length > 16 ? 3 : 2}
            style={{ width: names - 8 * unit }}
          >
            {row.name}
          </WallText>
          {row.closed.map((span) => (
            <WallClosure key={span.id} closure={span.closure} frame={frameOf(span, row)} />
          ))}
          {row.blocks.map((block) => (
            <WallBlock
              key={block.id}
              block={block}
              frame={frameOf(block, row)}
              inConflict={conflictsOf(block.request).length > 0}
              now={now}
            />
          ))}
        </View>
      ))}
      {window.from <= minutes && minutes < window.to && (
        <View
          className="absolute bottom-0 bg-brand"
          style={{ top: (HOURS_HEIGHT - 4) * unit, left: xOf(minutes), width: 3 * unit }}
        />
      )}
    </View>
  );
}
