// The last steps from the server's sums to what a chart or a table shows.
import { TOP_GROUPS } from '#rules/report';

export const DASH = '–';

export const rounded = (value, digits) => Number(value.toFixed(digits));

export const hoursOf = (minutes) => minutes / 60;

/** Null with nothing to divide by, so that it shows as a dash and not as 0%. */
export const percentOf = (part, whole) => (whole > 0 && part != null ? (part / whole) * 100 : null);

export const formatNumber = (value) => value?.toLocaleString(undefined, { maximumFractionDigits: 2 }) ?? DASH;

export const formatTenths = (value) =>
  value.toLocaleString(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Only all is 100%, and only none is 0%. */
export function formatPercent(percent) {
  if (percent == null) return DASH;
  return `${percent % 100 === 0 ? percent : Math.min(Math.max(Math.round(percent), 1), 99)}%`;
}

/** "950", "1.2k", "48k", for over a narrow column. Hermes has no compact notation on iOS. */
export function formatBrief(value) {
  const [size, mark] = [
    [1e6, 'M'],
    [1e3, 'k'],
  ].find(([least]) => value >= least) ?? [1, ''];
  return formatNumber(rounded(value / size, value / size < 10 ? 1 : 0)) + mark;
}

/** Adds up every number that these rows hold. */
export function sumOf(rows) {
  const total = {};
  for (const row of rows) {
    for (const [field, value] of Object.entries(row)) {
      if (typeof value === 'number') total[field] = (total[field] ?? 0) + value;
    }
  }
  return total;
}

/** Largest first. A group with no value comes last. */
export const ranked = (groups, valueOf) =>
  [...groups].sort(
    (a, b) => (valueOf(b) ?? -1) - (valueOf(a) ?? -1) || b.count - a.count || a.name.localeCompare(b.name),
  );

/** The first ten of some ranked groups and the rest as one, each with the `filter` that finds its requests. */
export function topAndRest(groups) {
  // The rest is never a single group, which might as well have its name.
  const shown = groups.length > TOP_GROUPS + 1 ? TOP_GROUPS : groups.length;
  const top = groups.slice(0, shown).map((group) => ({ ...group, filter: { keys: [group.key] } }));
  const rest = groups.slice(shown);
  if (rest.length === 0) return top;
  const filter = { keys: top.map((group) => group.key), others: true };
  return [...top, { ...sumOf(rest), key: 'the rest', name: `${rest.length.toLocaleString()} others`, filter }];
}
