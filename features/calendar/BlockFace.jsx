import { StyleSheet, View } from 'react-native';
import { holdsSlot } from '#rules/conflicts';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { STATUS_ICONS } from '@/constants/labels';
import { formatShortTime, formatTime } from '@/utils/format';
import { titleLines } from './titleLines';

const LINE = 16;
const ICON = 14;
const SIDES = 10;
const TIME_WIDTH = 36;
const FULL_TIME_WIDTH = 58;
const UNREAD_WIDTH = 26;
const BOX = { overflow: 'hidden', borderRadius: 8, borderWidth: 2, paddingHorizontal: 3, paddingVertical: 2 };

/** Approved is solid, pending is dashed, completed is a tint, and what holds no slot is grey. */
export function lookOf(request, colors) {
  const { solid, tint } = colors.type[request.type];
  const filled = (ink, color) => ({ ink, backgroundColor: color, borderColor: color });
  if (!holdsSlot(request)) return filled(colors.textSoft, colors.line);
  if (request.status === 'approved') return filled(colors.onSolid, solid);
  if (request.status === 'completed') return filled(solid, tint);
  return { ink: solid, backgroundColor: colors.card, borderColor: solid, borderStyle: 'dashed' };
}

const boxes = {};

/** The style of the box that a BlockFace goes in. There are few, so each is made once. */
export function boxOf(request, colors) {
  const { ink, ...look } = lookOf(request, colors);
  return (boxes[Object.values(look)] ??= StyleSheet.create({ box: { ...BOX, ...look } }).box);
}

/** An icon on a disc of its own, which stands out on a block of any colour. */
export function Flag({ icon, tone, fill, size = ICON + 1 }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.flag, { width: size, height: size, backgroundColor: colors[fill] ?? fill }]}>
      <Icon name={icon} size={size * 0.8} tone={tone} />
    </View>
  );
}

export const CONFLICT_MARK = { label: 'Conflict', icon: 'warning', tone: 'warning', fill: 'warningTint' };

export const timeLabel = (start, until, format = formatShortTime) => (until ? `to ${format(until)}` : format(start));

function Unread({ count, style }) {
  return (
    <View style={[styles.unread, style, { backgroundColor: useTheme().colors.brand }]}>
      <Icon name="chatbubble" size={9} tone="onBrand" />
      <Text size="caption" weight="bold" tone="onBrand" allowFontScaling={false}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

/** What a block says, as far as its size allows. `besideHours`, which tell the time too, that is the first to go. */
export function BlockFace({ request, time, until, besideHours = true, width, height, inConflict, marks = [], unread }) {
  const { ink } = lookOf(request, useTheme().colors);
  const lettering = { size: 'caption', tone: ink, allowFontScaling: false };
  const lines = Math.floor((height - 8) / LINE) - 1;

  let room = width - SIDES - 2 * ICON - (besideHours ? 0 : FULL_TIME_WIDTH);
  const takes = (needed) => room >= needed && (room -= needed) >= 0;
  const flags = (inConflict ? [CONFLICT_MARK, ...marks] : marks).filter((mark) => mark.icon && takes(ICON + 2));
  const unreadInRow = unread > 0 && takes(UNREAD_WIDTH);
  const shownTime = besideHours
    ? takes(until ? FULL_TIME_WIDTH : TIME_WIDTH) && timeLabel(time, until)
    : timeLabel(time, until, formatTime);

  return (
    <>
      <View style={styles.row}>
        <TypeIcon type={request.type} size={ICON} color={ink} />
        <Text {...lettering} numberOfLines={1} style={styles.time}>
          {shownTime}
        </Text>
        {unreadInRow && <Unread count={unread} />}
        {flags.map(({ label, ...flag }) => (
          <Flag key={label} {...flag} />
        ))}
        <Icon name={request.unsent ? 'cloud-upload-outline' : STATUS_ICONS[request.status]} size={ICON} tone={ink} />
      </View>
      <Text
        {...lettering}
        weight="bold"
        numberOfLines={titleLines(request.title, width - SIDES, lines > 3 ? 3 : Math.min(lines, 2))}
        style={!holdsSlot(request) && styles.struck}
      >
        {request.title}
      </Text>
      {lines > 2 && Boolean(request.company) && (
        <Text {...lettering} numberOfLines={1}>
          {request.company}
        </Text>
      )}
      {unread > 0 && !unreadInRow && <Unread count={unread} style={styles.corner} />}
    </>
  );
}

// Plain styles rather than classes, which cost more for each of some hundred blocks.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: LINE, gap: 1 },
  time: { flex: 1, paddingLeft: 2 },
  struck: { textDecorationLine: 'line-through' },
  flag: { alignItems: 'center', justifyContent: 'center', borderRadius: 99 },
  unread: { flexDirection: 'row', alignItems: 'center', gap: 1, borderRadius: 8, paddingHorizontal: 3 },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
