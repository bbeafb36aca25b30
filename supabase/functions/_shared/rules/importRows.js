// What a row of an import may hold. The device and the check-import function both run it.
import { z } from 'zod';
import { ROLES, listItemSchemas } from './project.js';
import { requestSchema } from './request.js';
import { companySchema, emailSchema, optionalText, requiredText } from './text.js';

export const IMPORT_KINDS = ['requests', 'members', 'gates', 'equipment', 'features'];
export const MOST_ROWS = 2000;

/** A file names what a request holds by id. */
const namesSchema = z.object({
  gate: optionalText(80),
  equipment: z.array(requiredText(80, 'Give it a name.')).max(20, 'Name 20 pieces or fewer.').default([]),
  feature: optionalText(130),
  escort: optionalText(254),
});

const SCHEMAS = {
  ...listItemSchemas,
  members: z.object({ email: emailSchema, name: optionalText(200), role: z.enum(ROLES), company: companySchema }),
  requests: z.intersection(requestSchema, namesSchema),
};

const HEADINGS = {
  starts_at: 'Start',
  ends_at: 'End',
  load_description: 'Load description',
  load_kg: 'Weight',
  mix_design: 'Mix',
  volume_m3: 'Volume',
};

function reasonOf({ path: [field = 'row'], message }) {
  return `${HEADINGS[field] ?? field[0].toUpperCase() + field.slice(1)}: ${message}`;
}

/** @returns {{ fields: object } | { reason: string }} */
export function checkRow(kind, fields) {
  const { data, error } = SCHEMAS[kind].safeParse(fields);
  return error ? { reason: [...new Set(error.issues.map(reasonOf))].join(' ') } : { fields: data };
}
