import { z } from 'zod';
import { companySchema, optionalText, requiredText } from './text.js';
import { isTime, isZone } from './time.js';
import { UNIT_SYSTEMS } from './units.js';

/**
 * A project as `list_projects` gives it, with the signed-in person's place in it.
 * @typedef {object} Project
 * @property {string} id
 * @property {string} name
 * @property {string} time_zone
 * @property {string} work_start 'HH:mm'. An end before the start is a night shift.
 * @property {string} work_end
 * @property {'metric'|'imperial'} units
 * @property {boolean} archived
 * @property {'admin'|'member'} role
 * @property {?string} company
 * @property {string[]} operator_of
 * @property {string} owner_id
 * @property {'trial'|'paid'|'expired'} plan
 * @property {string} trial_ends_at
 * @property {number} trial_days_left By the server's clock, rounded up.
 * @property {number} revision
 */

export const TRIAL_DAYS = 14;
export const TRIAL_PROJECTS = 2;
export const ROLES = ['member', 'admin'];
const EQUIPMENT_KINDS = ['crane', 'hoist', 'forklift', 'pump', 'other'];

const workTime = z.string().refine(isTime, 'Choose a time.');

export const projectSchema = z
  .object({
    name: requiredText(80, 'Give the project a name.'),
    time_zone: z.string().refine(isZone, 'Choose a time zone.'),
    work_start: workTime,
    work_end: workTime,
    units: z.enum(UNIT_SYSTEMS),
  })
  .refine((project) => project.work_start !== project.work_end, {
    path: ['work_end'],
    message: 'Work cannot start and end at the same time.',
  });

export const newProjectSchema = projectSchema.safeExtend({ company: companySchema });

const named = z.object({ name: requiredText(80, 'Give it a name.') });

export const listItemSchemas = {
  gates: named,
  equipment: named.extend({ kind: z.enum(EQUIPMENT_KINDS) }),
  features: named.extend({ code: optionalText(40) }),
};

export const isReadOnly = (project) => project.archived || project.plan === 'expired';
