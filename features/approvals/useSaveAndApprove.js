// SEAM
/**
 * For an admin's request form. Gives `{ saveAndApprove(original, fields), dialog }`: `original` is null for a new
 * request; the call resolves to the saved request or throws a failure; the form renders `dialog`, which asks about conflicts.
 */
export const useSaveAndApprove = () => ({ saveAndApprove: null, dialog: null });
