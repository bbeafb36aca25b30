import { memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { timeOf } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { marksOf } from '@/features/approvals/marks';
import { useSite } from '@/features/setup/site';
import { formatTime } from '@/utils/format';
import { Hatch, closedHours, closedWords } from '../Closed';
import { RequestBlock } from '../RequestBlock';
import { UNKNOWN_WORDS } from '../UnknownDays';
import { onGrid } from './frames';
import { yOf } from './gridLayout';
import { useIsDrawn } from './useIsDrawn';

const LABEL_EVERY = yOf(180);

/** Said again all the way down, so that it is in view wherever the grid is scrolled to. */
function RepeatedLabel({ icon, text, height }) {
  return Array.from({ length: Math.max(1, Math.round(height / LABEL_EVERY)) }, (_, index) => (
    <View key={index} aria-hidden className="absolute inset-x-0 p-1.5" style={{ top: index * LABEL_EVERY }}>
      <Text
        size="caption"
        weight="semibold"
        allowFontScaling={false}
        numberOfLines={Math.min(4, Math.floor((height - 8) / 16))}
      >
        <Icon name={icon} size={12} /> {text}
      </Text>
    </View>
  ));
}

function ClosedBlock({ span, frame, besideHours = true }) {
  const words = closedWords(span.closure, useSite());
  return (
    <View
      accessible
      role="img"
      aria-label={`${words}, ${closedHours(span)}`}
      className="absolute overflow-hidden rounded-sm"
      style={[frame, styles.inert]}
    >
      <Hatch />
      <RepeatedLabel
        icon="lock-closed"
        text={besideHours ? words : `${closedHours(span)}\n${words}`}
        height={frame.height}
      />
    </View>
  );
}

function Unknown({ column: { state, height } }) {
  const loading = state === 'loading';
  return (
    <View
      accessible
      role={loading ? 'progressbar' : 'img'}
      aria-label={UNKNOWN_WORDS[state]}
      className="absolute inset-0 bg-fill"
      style={styles.inert}
    >
      <RepeatedLabel
        icon={loading ? 'hourglass-outline' : 'cloud-offline-outline'}
        text={UNKNOWN_WORDS[state]}
        height={height}
      />
    </View>
  );
}

function Fold({ fold, onPress }) {
  return (
    <Touch
      aria-label={`${fold.spans.length} more from ${formatTime(timeOf(fold.from))}`}
      onPress={() => onPress(fold)}
      className="absolute items-center rounded-sm border border-fieldBorder bg-fill pt-3"
      style={fold.frame}
    >
      <Text size="small" weight="bold" allowFontScaling={false}>{`+${fold.spans.length}`}</Text>
    </Touch>
  );
}

/** A lane or a day, standing or on its side. */
export const GridColumn = memo(function GridColumn(props) {
  const { column, geometry, firstView, zone, now, unread, conflictsOf, selectedId, onOpen, onSlot, onFold } = props;
  const { left, top, width, height } = column;
  const isFrameDrawn = useIsDrawn(firstView);
  const isDrawn = ({ frame }) => isFrameDrawn(onGrid(column, frame));

  // A browser's click has its `offsetY`. Android measures a touch's end from whatever block it has slid onto.
  const touchedY = useRef(0);
  const pressSlot = ({ nativeEvent }) => onSlot(column, geometry.slotAt(nativeEvent.offsetY ?? touchedY.current));

  function drawBlock({ span, frame }) {
    if (span.closure) return <ClosedBlock key={span.id} span={span} frame={frame} besideHours={geometry.showsHours} />;
    const marks = marksOf(span.request, now);
    return (
      <RequestBlock
        key={span.id}
        {...frame}
        request={span.request}
        time={span.start.time}
        until={span.until}
        besideHours={geometry.showsHours}
        zone={zone}
        inConflict={conflictsOf(span.request).length > 0}
        marks={marks.length ? marks : undefined}
        unread={unread[span.id]}
        selected={span.id === selectedId}
        onOpen={onOpen}
      />
    );
  }

  return (
    <View role="group" aria-label={column.name} style={[styles.placed, { left, top, width, height }]}>
      {/* Without a pointer, the Book button does this job. */}
      <Pressable
        testID="slots"
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onTouchStart={({ nativeEvent }) => (touchedY.current = nativeEvent.locationY)}
        onPress={pressSlot}
        className="absolute inset-0 border-l border-line"
      />
      {column.state !== 'known' && <Unknown column={column} />}
      {column.closed.map((span) => (
        <ClosedBlock
          key={span.id}
          span={span}
          frame={{ top: yOf(span.from), height: Math.max(yOf(span.to - span.from), 28), left: 1, right: 0 }}
        />
      ))}
      {column.blocks.filter(isDrawn).map(drawBlock)}
      {column.folds.filter(isDrawn).map((fold) => (
        <Fold key={fold.id} fold={fold} onPress={onFold} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ placed: { position: 'absolute' }, inert: { pointerEvents: 'none' } });
