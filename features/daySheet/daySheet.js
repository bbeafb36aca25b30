import { conflictsOf, resourcesOf } from '#rules/conflicts';
import { boundsOf, datesFrom, daysBetween, msOf, overlaps, toSite } from '#rules/time';
import { STATUS_LABELS, TYPE_LABELS } from '@/constants/labels';
import { palettes } from '@/constants/theme';
import { formatClosureSpan, whatIsClosed } from '@/features/closures/closureWords';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { countOf, dotted, formatAmount, formatDate, formatHours, formatShortDate, formatTime } from '@/utils/format';
import { html } from '@/utils/html';
import { paperOf } from '@/utils/paper';

const colors = palettes.light;

export const sheetDates = (first, last) =>
  first === last ? formatDate(first) : `${formatShortDate(first)} – ${formatShortDate(last)}`;

export const sheetName = (first, last) => (first === last ? 'Day sheet' : 'Week sheet');

function timeCell(request, dayStart, zone) {
  if (msOf(request.starts_at) >= msOf(dayStart)) {
    return html`<b>${formatHours(request.starts_at, request.ends_at, zone)}</b>`;
  }
  const [start, end] = [request.starts_at, request.ends_at].map((instant) => formatTime(toSite(instant, zone).time));
  return html`<b>Until ${end}</b><small>from ${start} the day before</small>`;
}

function requestRow(request, day, { project, site, escortNames }) {
  const amount = (value, measure) => value != null && formatAmount(value, measure, project.units);
  const about = dotted(
    TYPE_LABELS[request.type],
    request.company,
    request.load_description,
    amount(request.load_kg, 'weight'),
    request.mix_design,
    amount(request.volume_m3, 'volume'),
  );
  const isOpen = request.status === 'pending' || request.status === 'approved';
  const inConflict = isOpen && conflictsOf(request, day.unfiltered, day.closures).length > 0;
  return html`<tr>
    <td style="border-left: 5px solid ${colors.type[request.type].solid}; padding-left: 8px">
      ${timeCell(request, day.from, project.time_zone)}
    </td>
    <td>
      <b>${nameOfRequest(request)}</b><small>${about}</small>
      ${request.notes && html`<small class="notes">${request.notes}</small>`}
    </td>
    <td>${resourcesOf(request).map(site.nameOf).join(', ')}</td>
    <td>${escortNames[request.escort_id]}</td>
    <td>
      ${STATUS_LABELS[request.status]} ${inConflict && html`<b class="mark">Conflict</b>`}
      ${isOpen && request.cancel_asked_at && html`<b class="mark">Asked to cancel</b>`}
      ${request.unsent && html`<b class="mark">Waiting to sync</b>`}
    </td>
  </tr>`;
}

function daySection(date, sheet) {
  const zone = sheet.project.time_zone;
  const { from, to } = boundsOf(date, date, zone);
  const [requests, unfiltered, closures] = [sheet.requests, sheet.unfiltered, sheet.closures].map((spans) =>
    spans.filter((span) => overlaps(span.starts_at, span.ends_at, from, to)),
  );
  const closureLine = (closure) =>
    html`<p class="closure">
      <b>${whatIsClosed(closure, sheet.site)} closed:</b>
      ${dotted(closure.reason, formatClosureSpan(closure, zone, formatShortDate))}
    </p>`;
  const table = html`<table>
    <thead>
      <tr>
        <th style="width: 20%">Time</th>
        <th>Booking</th>
        <th style="width: 17%">Gate, equipment</th>
        <th style="width: 14%">Escort</th>
        <th style="width: 11%">Status</th>
      </tr>
    </thead>
    ${requests.map((request) => requestRow(request, { from, unfiltered, closures }, sheet))}
  </table>`;

  return html`${sheet.first !== sheet.last && html`<h2>${formatDate(date)}</h2>`} ${closures.map(closureLine)}
  ${requests.length > 0 ? table : html`<p>${sheet.filterWords ? 'Nothing matches the filters.' : 'Nothing booked.'}</p>`}`;
}

/**
 * The page to print for the days from `first` to `last`. It lists `requests`, and checks them for conflicts against
 * `unfiltered`, since a filter hides a booking but does not free its slot.
 */
export function daySheetOf(sheet) {
  const { project, first, last, requests, filterWords } = sheet;
  return paperOf(
    project,
    `${sheetName(first, last)}: ${sheetDates(first, last)}`,
    html`<style>
        table {
          table-layout: fixed;
        }
        h2 {
          margin: 20px 0 4px;
          break-after: avoid;
        }
        small,
        .mark {
          display: block;
        }
        .notes {
          white-space: pre-line;
          font-style: italic;
        }
        .mark {
          color: ${colors.warning};
        }
        .closure {
          border: 1px dashed ${colors.textSoft};
          margin: 6px 0;
          padding: 6px 8px;
        }
      </style>
      <p>${dotted(countOf(requests.length, 'booking'), filterWords && `Filtered: ${filterWords}`)}</p>
      ${datesFrom(first, daysBetween(first, last) + 1).map((date) => daySection(date, sheet))}`,
  );
}
