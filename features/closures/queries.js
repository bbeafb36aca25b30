// SEAM
const NONE = [];
/**
 * The closures that touch these site days: `{ id, gate_id, equipment_id, starts_at, ends_at, reason }`.
 * One with neither a gate nor equipment closes the site. It has the shape of a query.
 */
export const useClosuresOn = (/* first, last = first */) => ({ data: NONE });
