import { formatMinutes } from '@/utils/format';
import { html } from '@/utils/html';
import { paperOf } from '@/utils/paper';
import { COMPANY_COLUMNS, PICK_COLUMNS, basisOf, formatMin } from './cranes';
import { formatRange } from './periods';
import { paperTableOf } from './tables';

const sectionOf = (crane) =>
  html`<h2>${crane.name}: ${formatMin(crane.minutes)}</h2>
    <p>${formatMinutes(crane.minutes)} · ${basisOf(crane)}</p>
    <h3>Minutes by company</h3>
    ${paperTableOf(COMPANY_COLUMNS, crane.companies)}
    <h3>Picks</h3>
    ${paperTableOf(PICK_COLUMNS, crane.picks)}`;

export function cranePaperOf(project, range, cranes, note) {
  return paperOf(
    project,
    `Crane report: ${formatRange(range)}`,
    html`<p>
        Approved and completed picks. A completed pick counts its actual minutes, and any other its planned minutes. A
        pick on two cranes counts for each. ${note}
      </p>
      ${cranes.map(sectionOf)}`,
  );
}
