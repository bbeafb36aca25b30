import { useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DAY_MINUTES, toSite } from '#rules/time';
import { useUnreadCounts } from '@/features/comments/useUnreadCounts';
import { useProject } from '@/store/project';
import { useNow } from '@/utils/useNow';
import { ColumnNames } from './ColumnNames';
import { FoldDialog } from './FoldDialog';
import { DragReadout, Ghost } from './Ghost';
import { GridColumn } from './GridColumn';
import { GUTTER, blockAt, columnAt, foldAt, slotAt, yOf } from './gridLayout';
import { Hours, NowLine } from './Hours';
import { useDrag } from './useDrag';
import { useDragSurface } from './useDragSurface';
import { useGridScroll } from './useGridScroll';
import { useOpening } from './useOpening';

const CLEAR_OF_BOOK_BUTTON = 88;
const HEIGHT = yOf(DAY_MINUTES) + CLEAR_OF_BOOK_BUTTON;

/** The hours of a day, with `columns` from placeColumns scrolling sideways under their names. */
export function HourGrid({ columns, size, focus, conflictsOf, selectedId, onOpen, onSlot }) {
  const zone = useProject().time_zone;
  const now = useNow();
  const unread = useUnreadCounts();
  const [fold, setFold] = useState(null);

  const window = { ...size, width: size.width - GUTTER };
  const content = { width: columns.at(-1).left + columns.at(-1).width, height: HEIGHT };
  const opening = useOpening(focus, columns, window, content);
  const scroll = useGridScroll(opening, content);
  const { drag, gesture } = useDrag(columns, scroll, tapAt);
  const surface = useDragSurface(drag);
  const opensInView = ({ left, width }) => left < opening.x + window.width && left + width > opening.x;

  function tapAt(point) {
    const column = columnAt(columns, point.x);
    const request = blockAt(column, point)?.span.request;
    const folded = foldAt(column, point);
    if (request) onOpen(request);
    else if (folded) setFold(folded);
    else onSlot(column, slotAt(point.y));
  }

  return (
    <View className="flex-1 bg-card">
      <ColumnNames columns={columns} scroll={scroll} overflows={content.width > window.width + 1} />
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.fill}>
          <View ref={surface} style={styles.fill} onLayout={scroll.onLayout}>
            <ScrollView
              {...scroll.down}
              role="region"
              aria-label="Hours"
              tabIndex={0}
              showsVerticalScrollIndicator={false}
              contentOffset={{ x: 0, y: opening.y }}
              contentContainerStyle={styles.hours}
            >
              <Hours firstTop={opening.y} firstBottom={opening.y + window.height} />
              <Animated.ScrollView
                {...scroll.across}
                horizontal
                tabIndex={0}
                bounces={false}
                showsHorizontalScrollIndicator={false}
                contentOffset={{ x: opening.x, y: 0 }}
                style={styles.columns}
              >
                {columns.map((column) => (
                  <GridColumn
                    key={column.date + column.id}
                    {...{ column, zone, now, unread, conflictsOf, selectedId, onOpen, onSlot }}
                    firstTop={opening.y}
                    firstBottom={opensInView(column) ? opening.y + window.height : 0}
                    onFold={setFold}
                  />
                ))}
                <NowLine columns={columns} now={toSite(now, zone)} />
                <Ghost drag={drag} columns={columns} conflictsOf={conflictsOf} />
              </Animated.ScrollView>
            </ScrollView>
          </View>
        </View>
      </GestureDetector>
      <DragReadout drag={drag} conflictsOf={conflictsOf} />
      {fold && <FoldDialog fold={fold} conflictsOf={conflictsOf} onOpen={onOpen} onClose={() => setFold(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hours: { height: HEIGHT }, columns: { marginLeft: GUTTER } });
