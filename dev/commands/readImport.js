import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { Refusal } from '#rules/failures';
import { IMPORT_KINDS } from '#rules/importRows';
import { isZone } from '#rules/time';
import { TRANSFER_REFUSALS } from '../../constants/refusals/transfer.js';
import { openFile } from '../../features/import/reading/openFile.js';
import { readImport, readRows } from '../../features/import/reading/readImport.js';
import { ScriptError } from '../shell.js';

const USAGE = `Usage: npm run -s read-import -- ${IMPORT_KINDS.join('|')} FILE [--zone America/New_York] [--answers '{"dateOrder":"dayFirst"}']`;
const OPTIONS = { zone: { type: 'string', default: 'UTC' }, answers: { type: 'string', default: '{}' } };
const PRINTED_NAMES = {
  starts_at: 'start',
  ends_at: 'end',
  load_description: 'loadDescription',
  load_kg: 'loadKg',
  mix_design: 'mixDesign',
  volume_m3: 'volumeM3',
};

function argumentsOf(args) {
  try {
    const { positionals, values } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    return {
      kind: positionals[0],
      file: positionals[1],
      zone: values.zone,
      answers: { ...JSON.parse(values.answers) },
    };
  } catch (error) {
    throw new ScriptError(`${error.message}\n${USAGE}`);
  }
}

function printedRow({ row, fields, marks }) {
  const filled = Object.entries(fields).filter(([, value]) => value !== null);
  const named = filled.map(([field, value]) => [PRINTED_NAMES[field] ?? field, value]);
  return { row, ...Object.fromEntries(named), ...(marks.length > 0 && { marks }) };
}

/** Runs the app's own reader and row rules on a file, with no server. */
export default async function readImportFile(args) {
  const { kind, file, zone, answers } = argumentsOf(args);
  if (!IMPORT_KINDS.includes(kind) || !file) throw new ScriptError(USAGE);
  if (!isZone(zone)) throw new ScriptError(`"${zone}" is not a time zone, such as America/New_York.`);
  const bytes = await readFile(file).catch((error) => Promise.reject(new ScriptError(error.message)));

  try {
    const reading = readImport(kind, await openFile(bytes), zone, answers);
    const { rows, errors } = await readRows(reading);
    const printed = {
      rows: rows.map(printedRow),
      errors: errors.map(({ row, reason }) => ({ row, reason })),
      questions: reading.questions.filter(({ answer }) => answer === undefined),
    };
    console.log(JSON.stringify(printed, null, 2));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const sentence = TRANSFER_REFUSALS[error.key];
    throw new ScriptError(typeof sentence === 'function' ? sentence(error.details) : sentence);
  }
}
