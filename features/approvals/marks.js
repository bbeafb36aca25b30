// SEAM
/** What stands out about a request beside its status, such as that it is late: `{ label, icon, tone, fill }` for a Badge. */
export const marksOf = (/* request, now */) => [];
