// The parts of an xlsx file, made a page of rows at a time. xlsx's own writer takes a whole workbook in
// one call, during which the screen could neither show progress nor answer Cancel.
import { Refusal } from '#rules/failures';
import { DAY_MINUTES, daysBetween } from '#rules/time';
import { columnLetter } from '@/features/import/reading/columns';
import { SERIAL_ZERO } from '@/features/import/reading/moments';

const MOST_SHEET_ROWS = 1_048_576;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Places in `cellXfs` below. */
const STYLE = { heading: 1, moment: 2, text: 3 };
const STYLES = `<styleSheet ${MAIN}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" quotePrefix="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// XML cannot hold control characters. The format writes them as _x001B_, so a typed _x001B_ is escaped too.
const UNWRITABLE = /[&<>]|[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi;
const escapeOne = (mark) => ENTITIES[mark] ?? `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

function cellXml(value, place, textStyle) {
  if (value == null || value === '') return '';
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  if (typeof value === 'string') {
    const text = `<t${value.includes('\n') ? ' xml:space="preserve"' : ''}>${value.replace(UNWRITABLE, escapeOne)}</t>`;
    return `<c r="${place}" s="${textStyle}" t="inlineStr"><is>${text}</is></c>`;
  }
  const serial = daysBetween(SERIAL_ZERO, value.date) + value.minutes / DAY_MINUTES;
  return `<c r="${place}" s="${STYLE.moment}"><v>${serial}</v></c>`;
}

function rowXml(values, number, textStyle = STYLE.text) {
  if (number > MOST_SHEET_ROWS) throw new Refusal(413, 'sheet_full');
  const cells = values.map((value, index) => cellXml(value, columnLetter(index) + number, textStyle));
  return `<row r="${number}">${cells.join('')}</row>`;
}

/** A sheet's text: its start, each page of rows after the `count` before it, and its end. */
export const WORKSHEET = {
  start(columns) {
    const widths = columns.map(
      ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
    );
    const frozen = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
    const view = `<sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews>`;
    const headings = columns.map(({ heading }) => heading);
    return `${DECLARATION}<worksheet ${MAIN}>${view}<cols>${widths.join('')}</cols><sheetData>${rowXml(headings, 1, STYLE.heading)}`;
  },
  rows: (rows, count) => rows.map((values, index) => rowXml(values, count + index + 2)).join(''),
  end: (columns, count) =>
    `</sheetData><autoFilter ref="A1:${columnLetter(columns.length - 1)}${count + 1}"/></worksheet>`,
};

function relationships(targets) {
  const links = targets.map(
    ([type, target], at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

/** The zip entries of a workbook with these `{ name, bytes }` sheets. */
export function workbookEntries(sheets) {
  const parts = [
    ...sheets.map((_, index) => ['worksheet', `worksheets/sheet${index + 1}.xml`]),
    ['styles', 'styles.xml'],
  ];
  const types = [['sheet.main', 'workbook.xml'], ...parts].map(
    ([type, path]) => `<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${type}+xml"/>`,
  );
  const linksType =
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>';
  const tabs = sheets.map(({ name }, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`);
  const frame = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">${linksType}${types.join('')}</Types>`,
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': STYLES,
  };
  return [
    ...Object.entries(frame).map(([path, xml]) => ({ path, bytes: new TextEncoder().encode(DECLARATION + xml) })),
    ...sheets.map(({ bytes }, index) => ({ path: `xl/${parts[index][1]}`, bytes })),
  ];
}
