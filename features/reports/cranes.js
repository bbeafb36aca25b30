import { toSite } from '#rules/time';
import { countOf, dotted, formatShortDate, formatTime } from '@/utils/format';
import { formatNumber, formatPercent, percentOf, ranked, sumOf } from './figures';

/** The report's cranes by name, each with its totals, its `companies` and its `picks`. "No crane" comes last. */
export function cranesOf({ shares, picks }, site, zone) {
  return [...new Set(shares.map((share) => share.crane))]
    .map((key) => {
      const own = shares.filter((share) => share.crane === key);
      const totals = sumOf(own);
      const companies = own.map((share) => ({
        ...share,
        name: share.name ?? 'No company',
        share: percentOf(share.minutes, totals.minutes),
      }));
      return {
        ...totals,
        key,
        name: key ? site.nameOf(key) : 'No crane',
        companies: ranked(companies, (company) => company.minutes),
        picks: picks
          .filter((pick) => pick.cranes.includes(key))
          .map((pick) => ({ ...pick, ...toSite(pick.starts_at, zone), key: pick.id })),
      };
    })
    .sort((a, b) => !a.key - !b.key || a.name.localeCompare(b.name, undefined, { numeric: true }));
}

export const formatMin = (minutes) => `${formatNumber(minutes)} min`;
export const formatPickTime = (pick) => `${formatShortDate(pick.date)}, ${formatTime(pick.time)}`;

/** "3 picks · 75 min actual · 60 min as planned". */
export function basisOf({ count, minutes, actual_minutes }) {
  return dotted(
    countOf(count, 'pick'),
    actual_minutes > 0 && `${formatMin(actual_minutes)} actual`,
    minutes > actual_minutes && `${formatMin(minutes - actual_minutes)} as planned`,
  );
}

/** What to say when the period has more picks than a report lists, or ''. */
export function cutShortNote({ count, picks }) {
  if (picks.length === count) return '';
  return `The totals cover all ${formatNumber(count)} picks, but only the first ${formatNumber(picks.length)} are listed. Choose a shorter period for the rest.`;
}

export const COMPANY_COLUMNS = [
  { label: 'Company', value: (company) => company.name },
  { label: 'Picks', value: (company) => company.count, format: formatNumber },
  { label: 'Planned minutes', value: (company) => company.planned_minutes, format: formatNumber },
  { label: 'Minutes counted', value: (company) => company.minutes, format: formatNumber },
  { label: 'Of which actual', value: (company) => company.actual_minutes, format: formatNumber },
  { label: 'Share', unit: '%', value: (company) => company.share, format: formatPercent },
];

export const PICK_COLUMNS = [
  { label: 'Date', value: (pick) => pick.date, format: formatShortDate },
  { label: 'Start', value: (pick) => pick.time, format: formatTime },
  { label: 'Number', value: (pick) => pick.number },
  { label: 'Pick', value: (pick) => pick.title },
  { label: 'Company', value: (pick) => pick.company },
  { label: 'Planned minutes', value: (pick) => pick.planned_minutes, format: formatNumber },
  { label: 'Actual minutes', value: (pick) => pick.actual_minutes, format: formatNumber },
  { label: 'Minutes counted', value: (pick) => pick.actual_minutes ?? pick.planned_minutes, format: formatNumber },
  { label: 'Counted as', value: (pick) => (pick.actual_minutes === null ? 'Planned' : 'Actual') },
];
