import { useMemo, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useUnreadCounts } from '@/features/comments/useUnreadCounts';
import { useProject } from '@/store/project';
import { useNow } from '@/utils/useNow';
import { FoldDialog } from './FoldDialog';
import { DragReadout, Ghost } from './Ghost';
import { GridColumn } from './GridColumn';
import { GUTTER, blockAt, contentOf, foldAt, windowOf } from './frames';
import { useDrag } from './useDrag';
import { useDragSurface } from './useDragSurface';
import { useGridScroll } from './useGridScroll';
import { useOpening } from './useOpening';

/**
 * Placed `columns` that scroll both ways, with blocks to tap and drag. The `geometry` says what
 * a point on them means. `above(scroll)` stays put, `under(firstView)` scrolls only down and `over(now)` lies on top.
 */
export function Grid({ label, columns, geometry, size, focus, openAt, above, under, over, ...blocks }) {
  const { conflictsOf, onOpen, onSlot } = blocks;
  const zone = useProject().time_zone;
  const now = useNow();
  const unread = useUnreadCounts();
  const [fold, setFold] = useState(null);

  const content = contentOf(columns);
  const scroll = useGridScroll(content);
  const opening = useOpening(focus, openAt, scroll, windowOf(size), content);
  const firstView = useMemo(() => ({ ...windowOf(size), ...opening }), [size, opening]);
  const { drag, gesture } = useDrag({ columns, geometry, scroll, onTap });
  const surface = useDragSurface(drag);

  function onTap(point) {
    const column = geometry.columnAt(columns, point);
    const request = blockAt(column, point)?.span.request;
    const folded = foldAt(column, point);
    if (request) onOpen(request);
    else if (folded) setFold(folded);
    else onSlot(column, geometry.slotAt(point.y));
  }

  return (
    <View className="flex-1 bg-card">
      {above(scroll)}
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.fill}>
          <View ref={surface} style={styles.fill} onLayout={scroll.onLayout}>
            <ScrollView
              {...scroll.down}
              role="region"
              aria-label={label}
              tabIndex={0}
              showsVerticalScrollIndicator={false}
              contentOffset={{ x: 0, y: opening.y }}
              contentContainerStyle={{ height: content.height }}
            >
              {under(firstView)}
              <Animated.ScrollView
                {...scroll.across}
                horizontal
                tabIndex={0}
                bounces={false}
                showsHorizontalScrollIndicator={false}
                contentOffset={{ x: opening.x, y: 0 }}
                style={styles.columns}
                contentContainerStyle={content}
              >
                {columns.map((column) => (
                  <GridColumn
                    key={column.date + column.id}
                    {...blocks}
                    {...{ column, geometry, firstView, zone, now, unread }}
                    onFold={setFold}
                  />
                ))}
                {over?.(now)}
                <Ghost drag={drag} columns={columns} geometry={geometry} conflictsOf={conflictsOf} />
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

const styles = StyleSheet.create({ fill: { flex: 1 }, columns: { marginLeft: GUTTER } });
