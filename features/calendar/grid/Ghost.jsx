import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isClosure } from '#rules/conflicts';
import { timeOf } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ThemeScope, useTheme } from '@/components/theme';
import { FLOATING_SHADOW } from '@/constants/theme';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatHours } from '@/utils/format';
import { BlockFace, boxOf } from '../BlockFace';
import { closedWords } from '../Closed';
import { offHoursOf } from '../dayLayout';
import { onGrid } from './frames';

// A rejected request is sent for approval again by a move, so it is checked as one that holds its slot.
const conflictsAt = (request, { slot }, conflictsOf) =>
  slot ? conflictsOf({ ...request, ...slot, status: 'pending' }) : [];

/** The held block where it would land, a veil over where it was, and a ring round whatever is in its way. */
export function Ghost({ drag, columns, geometry, conflictsOf }) {
  const { held, landing } = useStore(drag.store);
  const { colors } = useTheme();
  if (!landing) return null;

  const { request } = held.span;
  const inTheWay = conflictsAt(request, landing, conflictsOf).map((conflict) => conflict.id);
  const lifted = geometry.ghostOf(held, landing);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.over]}>
      <View className="absolute bg-card opacity-70" style={onGrid(held.origin, held.frame)} />
      {columns.flatMap((column) =>
        column.blocks
          .filter(({ span }) => inTheWay.includes(span.id))
          .map(({ span, frame }) => (
            <View
              key={column.id + span.id}
              style={[styles.ring, onGrid(column, frame), { outlineColor: colors.danger }]}
            />
          )),
      )}
      <View style={[boxOf(request, colors), styles.ring, styles.floating, lifted, { outlineColor: colors.brand }]}>
        <BlockFace
          {...lifted}
          request={request}
          time={timeOf(landing.from)}
          besideHours={geometry.showsHours}
          inConflict={inTheWay.length > 0}
        />
      </View>
    </View>
  );
}

function warningFor(landing, conflicts, project, site) {
  if (!landing.slot) return 'The clocks go forward and skip this time';
  if (conflicts.length > 0) {
    const [first, ...rest] = conflicts;
    const words = isClosure(first) ? closedWords(first, site) : `Conflict with ${nameOfRequest(first)}`;
    return rest.length ? `${words}, and ${rest.length} more` : words;
  }
  if (landing.column.state !== 'known') return 'This day cannot be checked for conflicts yet';
  const isOff = ({ from, to }) => Math.max(from, landing.from) < Math.min(to, landing.to);
  return offHoursOf(project).some(isOff) ? 'Outside work hours' : null;
}

/** Says where the held block would land, at the top of the grid, where no thumb covers it. */
export function DragReadout({ drag, conflictsOf }) {
  const { held, landing } = useStore(drag.store);
  const project = useProject();
  const site = useSite();
  if (!landing) return null;

  const { slot, column } = landing;
  const warning = warningFor(landing, conflictsAt(held.span.request, landing, conflictsOf), project, site);
  const tone = warning ? 'warning' : 'success';
  return (
    <ThemeScope scheme="dark" className="absolute inset-x-3 -top-14 items-center" style={styles.over}>
      <View
        role="status"
        aria-label="Moving to"
        className="max-w-full rounded-md bg-fill px-4 py-1.5"
        style={styles.floating}
      >
        <Text weight="bold" numberOfLines={1} className="text-center">
          {dotted(slot && formatHours(slot.starts_at, slot.ends_at, project.time_zone), column.name)}
        </Text>
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name={warning ? 'warning' : 'checkmark-circle'} size={16} tone={tone} />
          <Text size="small" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
            {warning ?? 'Free'}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  over: { pointerEvents: 'none', zIndex: 2 },
  ring: { position: 'absolute', borderRadius: 8, outlineWidth: 3, outlineStyle: 'solid' },
  floating: { boxShadow: FLOATING_SHADOW },
});
