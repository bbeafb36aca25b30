import { useMemo } from 'react';
import { STATUS_LABELS, TYPE_LABELS } from '@/constants/labels';
import { useSite } from '@/features/setup/site';
import { useMemberName } from '@/features/team/people';
import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { useUser } from '@/store/UserScope';
import { NO_FILTERS, activeFilters, testOf } from './filters';

function useChips(values) {
  const { nameOf } = useSite();
  const labels = {
    mine: 'Mine',
    types: values.types.map((type) => TYPE_LABELS[type]).join(', '),
    statuses: values.statuses.map((status) => STATUS_LABELS[status]).join(', '),
    gates: values.gates.map(nameOf).join(', '),
    equipment: values.equipment.map(nameOf).join(', '),
    assignee: `Assignee: ${useMemberName(values.assignee)}`,
    escort: `Escort: ${useMemberName(values.escort)}`,
  };
  return activeFilters(values).map((name) => ({ name, label: labels[name] }));
}

/** The calendar's filters, which this device remembers for each project. */
export function useFilters() {
  const { id, operator_of } = useProject();
  const user_id = useUser().id;
  const { itemOf } = useSite();
  const [stored, store] = useRemembered(`filters.${id}`, NO_FILTERS);

  // A gate or a piece of equipment may have been deleted since it was chosen.
  const values = useMemo(
    () => ({ ...stored, gates: stored.gates.filter(itemOf), equipment: stored.equipment.filter(itemOf) }),
    [stored, itemOf],
  );
  return {
    values,
    chips: useChips(values),
    passes: useMemo(() => testOf(values, { user_id, operator_of }), [values, user_id, operator_of]),
    set: (name, value) => store({ ...values, [name]: value }),
    clear: () => store(undefined),
  };
}
