import { folded } from '#rules/text';
import { msOf, todayAt } from '#rules/time';
import { chunksOf } from '@/utils/batched';
import { XLSX_TYPE, ZIP_TYPE, safeName } from '@/utils/fileNames';
import { nextTurn } from './nextTurn';
import { packPhotos } from './photoZips';
import { sheetsFor, withFileColumns } from './sheets';
import { CSV, sheetWriter } from './sheetWriter';
import { WORKSHEET, workbookEntries } from './workbook';
import { writeZip } from './zipFile';

const ROWS_PER_TURN = 250;
// For the progress bar: about how many rows take as long as one photo, and how much of the work is the last zip.
const ROWS_PER_PHOTO = 200;
const WRITING_SHARE = 0.15;

const nameOf = (item) => item.display_name ?? [item.code, item.name].filter(Boolean).join(' ');

function sortedBy(records, keyOf) {
  const keyed = records.map((record) => [keyOf(record), record]);
  return keyed.sort(([a], [b]) => (a > b) - (a < b)).map(([, record]) => record);
}

/**
 * Writes a project's whole record to files on the device, as a 'spreadsheet' or a 'zip'.
 * `source` reads from the server, `onProgress` takes `{ step, share }`, and `checkCancelled` throws to stop the work.
 * @returns {Promise<{ files: object[], counts: Record<string, number>, missingPhotos: object[] }>}
 */
export async function buildExport({ project, format, source, onProgress, checkCancelled }) {
  const zipped = format === 'zip';
  const baseName = `${safeName(project.name) || 'Project'} ${todayAt(project.time_zone)}`;
  const names = new Map();
  const sheets = sheetsFor(project, names);
  if (zipped) sheets.photos = withFileColumns(sheets.photos);
  const writers = Object.fromEntries(
    Object.entries(sheets).map(([part, sheet]) => [part, sheetWriter(sheet, zipped ? CSV : WORKSHEET)]),
  );

  const expected = await source.counts();
  const work = Object.values(expected).reduce(
    (sum, count) => sum + count,
    zipped ? expected.photos * ROWS_PER_PHOTO : 0,
  );
  let done = 0;
  function advance(step, amount) {
    done += amount;
    onProgress({ step, share: Math.min(done / work, 1) * (1 - WRITING_SHARE) });
  }

  async function write(part, records) {
    for (const some of chunksOf(records, ROWS_PER_TURN)) {
      writers[part].add(some);
      await nextTurn();
    }
  }

  async function eachPage(part, take) {
    for (let page; !page || page.next;) {
      page = await source.page(part, page?.next);
      checkCancelled();
      await take(page.rows);
      advance(`Reading ${part}`, part in expected ? page.rows.length : 0);
    }
  }

  async function readAll(part, keyOf) {
    const records = [];
    await eachPage(part, (rows) => records.push(...rows));
    return sortedBy(records, keyOf);
  }

  // These come first, because the rest name them by id.
  for (const part of ['gates', 'equipment', 'features', 'people']) {
    const items = await readAll(part, (item) => folded(nameOf(item)));
    for (const item of items) names.set(item.id, nameOf(item));
    await write(part, items);
  }
  await write('closures', await readAll('closures', ({ starts_at }) => msOf(starts_at)));
  for (const part of ['requests', 'history', 'comments']) await eachPage(part, (rows) => write(part, rows));

  const photos = await readAll('photos', ({ request }) => request.number);
  for (const photo of photos.filter(({ stored_at }) => !stored_at)) photo.problem = 'Its upload never finished';
  await write('project', [{ ...project, exported_at: Date.now() }]);

  const name = `${baseName}.${zipped ? 'zip' : 'xlsx'}`;
  const tablesSize = Object.values(writers).reduce((sum, writer) => sum + writer.size(), 0);
  const onFetched = (count) => advance('Fetching photos', count * ROWS_PER_PHOTO);
  const packed = await packPhotos(zipped ? photos : [], { baseName, tablesSize, source, onFetched, checkCancelled });
  await write('photos', photos);

  const tables = Object.entries(writers).map(([part, writer]) => ({ part, path: `${part}.csv`, ...writer.finish() }));
  const file = await writeZip(
    zipped
      ? { name, mimeType: ZIP_TYPE, entries: [...tables, ...packed.withTables] }
      : { name, mimeType: XLSX_TYPE, entries: workbookEntries(tables) },
    {
      checkCancelled,
      onProgress: (part) => onProgress({ step: 'Writing the file', share: 1 - WRITING_SHARE * (1 - part) }),
    },
  );
  return {
    files: [file, ...packed.files],
    counts: Object.fromEntries(tables.map(({ part, count }) => [part, count])),
    missingPhotos: zipped ? photos.filter(({ problem }) => problem) : [],
  };
}
