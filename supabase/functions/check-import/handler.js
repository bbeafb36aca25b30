import { z } from 'zod';
import { Refusal } from '../_shared/rules/failures.js';
import { IMPORT_KINDS, MOST_ROWS, checkRow } from '../_shared/rules/importRows.js';
import { requiredText } from '../_shared/rules/text.js';
import { serveSignedIn } from '../_shared/serve.js';
import { clashesWithin } from './clashes.js';
import { withIds } from './names.js';

const LARGEST_BODY = 12 * 1024 * 1024;

const schema = z.object({
  project_id: z.guid(),
  kind: z.enum(IMPORT_KINDS),
  file_name: requiredText(255, 'Give the file a name.'),
  rows: z.custom(Array.isArray),
  // Rows that the device could not read are counted, not sent.
  unread_rows: z.int().min(0).default(0),
});

const isValid = (row) => row.fields;

async function checkImport({ api, input: { project_id, kind, file_name, rows, unread_rows } }) {
  // The count comes first, so that an overlong list costs no more than its parsing.
  if (rows.length + unread_rows > MOST_ROWS) throw new Refusal(413, 'file_too_long', { most: MOST_ROWS });
  if (!rows.every((item) => Number.isInteger(item?.row))) throw new Refusal(422, 'invalid', { field: 'rows' });

  const checked = rows.map(({ row, fields }) => ({ row, ...checkRow(kind, fields) }));
  const passed = checked.filter(isValid);
  const named = kind === 'requests' ? await withIds(api, project_id, passed) : { rows: passed, missing: [] };
  const valid = named.rows.filter(isValid);
  const errors = [...checked, ...named.rows].filter((row) => !isValid(row));

  const error_rows = errors.length + unread_rows;
  const preview = await api.rpc('preview_import', { project_id, kind, file_name, rows: valid, error_rows });
  const clashes = kind === 'requests' ? clashesWithin(valid.filter(({ row }) => !preview.held[row])) : {};
  return { ...preview, errors, clashes, missing: named.missing };
}

serveSignedIn(schema, checkImport, { largestBody: LARGEST_BODY });
