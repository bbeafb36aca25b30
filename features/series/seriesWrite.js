import { creation } from '@/features/requests/requestWrites';
import { countOf } from '@/utils/format';

/** One write for a whole repeat, so that it lands whole or not at all. */
export function seriesCreation({ projectId, userId, fields, spans, newId }) {
  const { starts_at, ends_at, ...shared } = fields;
  const series_id = newId();
  const occurrences = spans.map((span) => ({ id: newId(), starts_at: span.starts_at, ends_at: span.ends_at }));
  return {
    kind: 'create_series',
    projectId,
    lane: series_id,
    summary: `Repeat on ${countOf(spans.length, 'date')}: ${fields.title}`,
    args: { series_id, fields: shared, occurrences },
    creates: occurrences.map(({ id, ...span }) => ({
      ...creation({ id, projectId, userId, fields: { ...shared, ...span } }).patch,
      series_id,
    })),
  };
}
