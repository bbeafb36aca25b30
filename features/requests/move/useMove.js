// SEAM
import { useRequestWrites } from '../useRequestWrites';

/**
 * Gives `move(request, slot)`, where `slot` has any of starts_at, ends_at, gate_id and equipment_ids.
 * It asks first when that costs the approval, offers Undo otherwise, and shows its own failures.
 */
export const useMove = () => useRequestWrites().editRequest;
