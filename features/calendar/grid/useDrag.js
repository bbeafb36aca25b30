import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { isReadOnly } from '#rules/project';
import { toast } from '@/components/Prompts';
import { useMove } from '@/features/requests/move/useMove';
import { useAllowedActions } from '@/features/requests/useAllowedActions';
import { useProject } from '@/store/project';
import { useSteady } from '@/utils/useSteady';
import { createDrag } from './createDrag';
import { GUTTER } from './frames';

const LONG_PRESS_MS = 350;
const NATIVE = Platform.OS !== 'web';

function whyFixed(request, project) {
  if (isReadOnly(project)) return 'This project is read-only, so nothing can be moved.';
  if (['completed', 'void'].includes(request.status)) return `A ${request.status} booking cannot be moved.`;
  return 'Only the person who booked this, or an admin, can move it.';
}

function gestureFor(drag) {
  const pointOf = ({ x, y }) => ({ x: x - GUTTER, y });
  const pan = (takes) => {
    const only = (handle) => (event, success) => takes(event.pointerType) && handle(pointOf(event), success);
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(only(drag.press))
      .onStart(only(drag.lift))
      .onUpdate(only(drag.move))
      .onEnd(only((_, success) => (success ? drag.drop() : drag.cancel())));
  };
  const held = pan((pointer) => pointer !== PointerType.KEY)
    .activateAfterLongPress(LONG_PRESS_MS)
    .withTestId('move');
  if (NATIVE) return held;
  // A mouse does not scroll by dragging, so it need not wait.
  return Gesture.Simultaneous(held, pan((pointer) => pointer === PointerType.MOUSE).minDistance(9));
}

/** Long-press and drag for a grid's blocks: the `drag`, and the `gesture` that drives it. */
export function useDrag({ columns, geometry, scroll, onTap }) {
  const project = useProject();
  const move = useMove();
  const allowedActions = useAllowedActions();

  const grid = useSteady(() => ({
    columns,
    geometry,
    scroll,
    onTap,
    takesTouch: NATIVE,
    zone: project.time_zone,
    mayMove: (request) => allowedActions(request).includes('edit'),
    onRefuse: (request) => toast(whyFixed(request, project)),
    onSnap: () => NATIVE && selectionAsync().catch(() => {}),
    onDrop: (request, slot) =>
      slot ? move(request, slot) : toast('Not moved. The clocks go forward and skip that time.'),
  }));
  const [dragging] = useState(() => {
    const drag = createDrag(grid);
    return { drag, gesture: gestureFor(drag) };
  });
  useEffect(() => dragging.drag.cancel, [dragging]);
  return dragging;
}
