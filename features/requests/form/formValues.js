// The form holds what was typed: site times, and amounts as text in the project's units.
import { requestSchema } from '#rules/request';
import { planSeries } from '#rules/series';
import { resolveSpan, typedSpan } from '#rules/span';
import { parseAmount, shownAmount, toMetric } from '#rules/units';
import { resolution } from '@/components/form/resolution';
import { decimalMark } from '@/utils/format';

const MEASURES = { load_kg: 'weight', volume_m3: 'volume' };
export const LIST_FIELDS = ['gate_id', 'equipment_ids', 'feature_id'];
const TEXTS = ['title', 'company', 'notes', 'load_description', 'mix_design'];

const typedAmount = (text, field, units) => toMetric(parseAmount(text, decimalMark()), MEASURES[field], units);

function amountText(request, field, units) {
  if (request?.[field] == null) return '';
  return String(shownAmount(request[field], MEASURES[field], units)).replace('.', decimalMark());
}

/** A request, or as much of one as is known, as the form's values. */
export function valuesOf(request, project) {
  return {
    type: request.type ?? 'delivery',
    gate_id: request.gate_id ?? null,
    equipment_ids: request.equipment_ids ?? [],
    feature_id: request.feature_id ?? null,
    escort_id: request.escort_id ?? null,
    repeat: null,
    ...Object.fromEntries(TEXTS.map((field) => [field, request[field] ?? ''])),
    ...Object.fromEntries(Object.keys(MEASURES).map((field) => [field, amountText(request, field, project.units)])),
    ...(request.starts_at && typedSpan(request.starts_at, request.ends_at, project.time_zone)),
  };
}

/**
 * The form's values as a request's `fields`, or else the `problems` of each input.
 * What was not retyped keeps the exact value of `original`, the request that is being edited.
 */
export function readValues(values, project, original) {
  const amountOf = (field) => {
    if (values[field] === amountText(original, field, project.units)) return original?.[field] ?? null;
    return values[field].trim() ? typedAmount(values[field], field, project.units) : null;
  };
  const span = resolveSpan(values, project.time_zone, { keep: original });
  const parsed = requestSchema.safeParse({
    ...values,
    ...span,
    load_kg: amountOf('load_kg'),
    volume_m3: amountOf('volume_m3'),
  });
  if (parsed.success) return { fields: parsed.data };

  const problems = span.problem ? { [span.field]: span.problem } : {};
  for (const { path, message } of parsed.error.issues) if (path[0] in values) problems[path[0]] ??= message;
  return { problems };
}

/** Values that were typed in one system of units, as they read in another. */
export function inUnits(values, typedIn, units) {
  if (typedIn === units) return values;
  const converted = Object.keys(MEASURES).flatMap((field) => {
    const amount = typedAmount(values[field] ?? '', field, typedIn);
    return Number.isNaN(amount) ? [] : [[field, amountText({ [field]: amount }, field, units)]];
  });
  return { ...values, ...Object.fromEntries(converted) };
}

/** The server would refuse these, but perhaps only hours later, when the device has a signal again. */
function retiredProblems(values, site, original) {
  const problems = LIST_FIELDS.flatMap((field) => {
    const isNewlyRetired = (id) => id && !site.itemOf(id)?.active && ![original?.[field]].flat().includes(id);
    return [values[field]].flat().some(isNewlyRetired) ? [[field, 'This is no longer on the site. Choose again.']] : [];
  });
  return Object.fromEntries(problems);
}

/** Its form's `context` is the site's lists. */
export const requestResolver = (project, original) => (values, site) => {
  const { fields, problems } = readValues(values, project, original);
  return resolution(fields, {
    ...problems,
    ...retiredProblems(values, site, original),
    repeat: fields && values.repeat && planSeries(values, values.repeat, project.time_zone).problem,
  });
};
