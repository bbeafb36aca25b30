import { useRef } from 'react';
import { fillIn } from '@/components/form/fillIn';
import { cranesOf, useSite } from '@/features/setup/site';

/**
 * Gives what to call when a form's type changes. A pick on a site with one crane takes that crane, and gives it back
 * if the type changes again before the equipment does.
 */
export function useOnlyCrane(form) {
  const cranes = cranesOf(useSite());
  const taken = useRef(null);
  return (type) => {
    const chosen = form.getValues('equipment_ids');
    if (type !== 'crane') {
      if (chosen.join() === taken.current) fillIn(form, { equipment_ids: [] });
      taken.current = null;
    } else if (chosen.length === 0 && cranes.length === 1) {
      taken.current = cranes[0].id;
      fillIn(form, { equipment_ids: [taken.current] });
    }
  };
}
