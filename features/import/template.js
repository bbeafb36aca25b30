import { MOST_ROWS } from '#rules/importRows';
import { EQUIPMENT_KIND_LABELS, ROLE_LABELS, TYPE_LABELS } from '@/constants/labels';
import { labelOf } from '@/features/setup/site';
import { loadXlsx } from '@/utils/fileLibraries';
import { XLSX_TYPE } from '@/utils/fileNames';
import { zoneCity } from '@/utils/format';
import { COLUMNS, GUIDE_SHEET } from './reading/columns';

const ASCII_UNITS = { metric: { weight: 'kg', volume: 'm3' }, imperial: { weight: 'lb', volume: 'yd3' } };
const WIDE = ['title', 'name', 'email', 'notes', 'company', 'feature', 'equipment'];

/** The columns of the sheet beside the template: a heading, then what goes under it. */
function guideColumns(kind, project, site) {
  const inService = (list) => site[list].filter((item) => item.active).map(labelOf);
  const lists = [
    ['Gates on this site', ...inService('gates')],
    ['Equipment on this site', ...inService('equipment')],
    ['Features of work on this site', ...inService('features')],
  ];
  const notes = (...lines) => ['Notes', `Fill in the first sheet, up to ${MOST_ROWS} rows.`, ...lines];
  return {
    requests: [
      notes(
        'Each row needs a type, a title, a date, a start and an end.',
        'Dates are like 2030-03-15, and times like 7:30 AM or 13:00.',
        `Times are the site's, in ${zoneCity(project.time_zone)}.`,
        'An end before the start means the next day.',
        'Put a comma between pieces of equipment.',
        "An escort is a team member's name or e-mail address.",
      ),
      ['Types', ...Object.values(TYPE_LABELS)],
      ...lists,
    ],
    members: [notes('Each row needs an e-mail address.'), ['Roles', ...Object.values(ROLE_LABELS)]],
    gates: [notes('Gates that the site has are skipped.'), lists[0]],
    equipment: [notes('Each row needs a name.'), ['Kinds', ...Object.values(EQUIPMENT_KIND_LABELS)], lists[1]],
    features: [notes('Each row needs a name.'), lists[2]],
  }[kind];
}

/** A workbook to fill in, as shareFile takes it. */
export async function templateFile(kind, project, site) {
  const { utils, write } = await loadXlsx();
  const columns = Object.entries(COLUMNS[kind]).filter(([, { extra }]) => !extra);
  const headingOf = ([, { heading, measure }]) =>
    measure ? `${heading} (${ASCII_UNITS[project.units][measure]})` : heading;
  // Cells that are set to text keep the spreadsheet from making a date of 3-1.
  const codeCells = Array.from({ length: kind === 'features' ? MOST_ROWS : 0 }, () => [{ t: 's', v: '', z: '@' }]);
  const sheet = utils.aoa_to_sheet([columns.map(headingOf), ...codeCells]);
  sheet['!cols'] = columns.map(([field]) => ({ wch: WIDE.includes(field) ? 30 : 16 }));

  const lists = guideColumns(kind, project, site);
  const length = Math.max(...lists.map((list) => list.length));
  const guide = utils.aoa_to_sheet(Array.from({ length }, (_, row) => lists.map((list) => list[row])));
  guide['!cols'] = lists.map((_, index) => ({ wch: index === 0 ? 58 : 28 }));

  const book = utils.book_new();
  utils.book_append_sheet(book, sheet, 'Fill in');
  utils.book_append_sheet(book, guide, GUIDE_SHEET);
  const content = new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
  return { name: `gateboard-${kind}-template.xlsx`, mimeType: XLSX_TYPE, content };
}
