// For each kind of import, a function that looks over the whole file and gives the reader of one record.
import { REQUEST_TYPES } from '#rules/request';
import { isEmail } from '#rules/text';
import { amountReader } from './amountReader.js';
import { spanReader } from './spanReader.js';
import { choiceIn, isBlank, quoted } from './words.js';

const ONLY_FOR = {
  crane: { fields: ['weight', 'load_description'], mark: 'The load is left out: only a crane pick has one.' },
  concrete: { fields: ['volume', 'mix_design'], mark: 'The mix and volume are left out: only concrete has them.' },
};

const paragraphs = (cell) => cell?.text.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ') ?? null;
const line = (cell) => paragraphs(cell)?.replace(/\s+/g, ' ') ?? null;
const optional = (cell) => (isBlank(cell) ? null : line(cell));
const needed = (cell, name, report) => line(cell) ?? report.problem(`The ${name} is missing.`);

/** Commas part a list only where nothing plainer does, since a name may hold one. */
function listIn(cell) {
  if (isBlank(cell)) return [];
  const names = paragraphs(cell).split(/[;\n]/.test(cell.text) ? /[;\n]/ : ',');
  return names.map((name) => name.trim()).filter(Boolean);
}

function requests(file) {
  const typeOfAll = file.has('type') ? undefined : file.ask('type', REQUEST_TYPES);
  const typeOf = ({ type }) => typeOfAll ?? (type && choiceIn(type.text, 'type'));
  const cellsOf = (type, field) =>
    file.records.filter((record) => typeOf(record) === type).map((record) => record[field]);
  const readSpan = spanReader(file);
  const readAmount = amountReader(file, { weight: cellsOf('crane', 'weight'), volume: cellsOf('concrete', 'volume') });

  return (record, report) => {
    const type = typeOf(record);
    if (!type && needed(record.type, 'type', report)) {
      report.problem(`The type ${quoted(record.type)} is not one of Delivery, Crane pick and Concrete.`);
    }
    for (const [owner, { fields, mark }] of Object.entries(ONLY_FOR)) {
      if (type !== owner && fields.some((field) => !isBlank(record[field]))) report.mark(mark);
    }
    return {
      type,
      title: needed(record.title, 'title', report),
      ...readSpan(record, report),
      gate: optional(record.gate),
      equipment: listIn(record.equipment),
      feature: optional(record.feature),
      escort: optional(record.escort),
      company: optional(record.company),
      notes: paragraphs(record.notes),
      load_description: optional(record.load_description),
      load_kg: type === 'crane' ? readAmount(record.weight, 'weight', report) : null,
      mix_design: optional(record.mix_design),
      volume_m3: type === 'concrete' ? readAmount(record.volume, 'volume', report) : null,
    };
  };
}

function readMember(record, report) {
  const typed = needed(record.email, 'e-mail address', report);
  const email = typed?.replace(/^[^<]*<([^<>]*)>$/, '$1').replace(/^mailto:|[;,]$/gi, '');
  if (typed && !isEmail(email.toLowerCase())) report.problem(`${quoted(record.email)} is not an e-mail address.`);
  // A directory's Role is often a job, and no job makes someone an admin.
  const role = isBlank(record.role) ? 'member' : choiceIn(record.role.text, 'role');
  if (!role) report.mark(`${quoted(record.role)} is not a role here, so they are invited as a member.`);
  const name = line(record.name) ?? [record.firstName, record.lastName].filter(Boolean).map(line).join(' ');
  return { email, name, role: role ?? 'member', company: optional(record.company) };
}

const readGate = (record, report) => ({ name: needed(record.name, 'name', report) });
const readFeature = (record, report) => ({ ...readGate(record, report), code: optional(record.code) });

/** The kind of equipment that a name such as "Tower crane 2" tells. */
export const kindNamedBy = (name) => choiceIn(name, 'kind') ?? 'other';

function readEquipment(record, report) {
  const { name } = readGate(record, report);
  if (isBlank(record.kind)) return { name, kind: kindNamedBy(name ?? '') };
  if (!choiceIn(record.kind.text, 'kind')) report.mark(`${quoted(record.kind)} is not a kind here, so it is Other.`);
  return { name, kind: kindNamedBy(record.kind.text) };
}

export const ROW_READERS = {
  requests,
  members: () => readMember,
  gates: () => readGate,
  equipment: () => readEquipment,
  features: () => readFeature,
};
