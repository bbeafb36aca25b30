import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/components/theme';
import { STATUS_LABELS, TYPE_LABELS } from '@/constants/labels';
import { countOf, formatHours } from '@/utils/format';
import { BlockButton } from './BlockButton';
import { BlockFace, boxOf } from './BlockFace';

/** What a screen reader says for a request on the calendar. */
export function spokenRequest(request, zone, inConflict, { marks = [], unread, day } = {}) {
  return [
    request.title,
    TYPE_LABELS[request.type],
    day,
    formatHours(request.starts_at, request.ends_at, zone),
    ...marks.map((mark) => mark.label),
    unread > 0 && countOf(unread, 'new comment'),
    STATUS_LABELS[request.status],
    inConflict && 'conflict',
    request.unsent && 'waiting to sync',
  ]
    .filter(Boolean)
    .join(', ');
}

export const RequestBlock = memo(function RequestBlock({ zone, top, left, selected, onOpen, ...face }) {
  const { colors } = useTheme();
  const { request, width, height, inConflict } = face;
  const box = [boxOf(request, colors), styles.placed, { top, left, width, height }];
  return (
    <BlockButton
      aria-label={spokenRequest(request, zone, inConflict, face)}
      onPress={() => onOpen(request)}
      style={[box, selected && [styles.selected, { outlineColor: colors.brand }]]}
    >
      <BlockFace {...face} />
    </BlockButton>
  );
});

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  selected: { outlineWidth: 3, outlineStyle: 'solid', outlineOffset: 0, zIndex: 1 },
});
