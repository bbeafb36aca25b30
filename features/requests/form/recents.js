const MOST_KEPT = 5;
const FIELDS = ['title', 'gate_id', 'equipment_ids', 'feature_id', 'company', 'escort_id', 'mix_design'];

/** A pour's title is no use to a delivery, so titles are kept for each type. */
export const recentKey = (field, type) => (field === 'title' ? `title.${type}` : field);

/** Each field's recent values, the latest first, once this request has been booked. */
export function withRecent(recents, request) {
  const lists = FIELDS.map((field) => {
    const key = recentKey(field, request.type);
    const used = [request[field]].flat().filter(Boolean);
    return [key, [...new Set([...used, ...(recents[key] ?? [])])].slice(0, MOST_KEPT)];
  });
  return { ...recents, ...Object.fromEntries(lists) };
}

/** A picker's options with the recent ones at the top. */
export function recentFirst(options, recent = []) {
  const top = recent.flatMap((value) => options.filter((option) => option.value === value));
  return [
    ...top.map((option) => ({ ...option, detail: 'Recent' })),
    ...options.filter((option) => !top.includes(option)),
  ];
}
