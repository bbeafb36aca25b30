// The real day view, unless the calendar bench has asked to time it against react-native-calendars' Timeline.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeOf } from '#rules/time';
import { useTheme } from '@/components/theme';
import { BlockFace, boxOf } from '@/features/calendar/BlockFace';
import { DayView as RealDayView } from '@/features/calendar/DayView';
import { GUTTER } from '@/features/calendar/grid/frames';

/** The same cards in the same frame, with the marks worked out by the same code. */
function Peer({ Timeline, board, days: [day], size, onOpen }) {
  const { colors } = useTheme();
  const events = day.spans.map((span) => ({
    id: span.id,
    start: `${day.date} ${timeOf(span.from)}:00`,
    end: `${day.date} ${timeOf(span.to)}:00`,
    color: 'transparent',
    span,
  }));
  const renderEvent = ({ span: { request, start }, width, height }) => (
    <View style={[boxOf(request, colors), StyleSheet.absoluteFill]}>
      <BlockFace {...{ request, width, height }} time={start.time} inConflict={board.conflictsOf(request).length > 0} />
    </View>
  );
  return (
    <Timeline
      {...{ events, renderEvent }}
      date={day.date}
      onEventPress={({ span }) => onOpen(span.request)}
      timelineLeftInset={GUTTER}
      rightEdgeSpacing={window.innerWidth - size.width}
    />
  );
}

function Contest(props) {
  const [side, setSide] = useState(null);
  const [library, setLibrary] = useState(null);
  useEffect(() => {
    import('react-native-calendars').then((loaded) => {
      setLibrary(loaded);
      globalThis.dayViewContest.show = setSide;
    });
  }, []);
  return (
    <View id="contest" style={{ flex: 1 }}>
      {side === 'ours' && <RealDayView {...props} inLanes={false} />}
      {side === 'peer' && <Peer {...props} Timeline={library.Timeline} />}
    </View>
  );
}

export const DayView = globalThis.dayViewContest ? Contest : RealDayView;
