// Who may call each Edge Function, in the form of sqlFunctions.js.
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { NEW_PROJECT, RANGE, asSeen, newImport } from './sqlFunctions.js';
import { ADMINS, CALLERS, NOBODY, SIGNED_IN } from './stage.js';

export const deployedFunctions = () =>
  readdirSync('supabase/functions').filter((name) => existsSync(`supabase/functions/${name}/index.ts`));

export const EDGE_FUNCTIONS = {
  'start-account': [SIGNED_IN, () => ({})],
  'create-project': [SIGNED_IN, () => ({ id: randomUUID(), ...NEW_PROJECT }), { ownStage: true }],
  'verify-receipt': [SIGNED_IN, () => ({ receipt: null })],
  'decide-request': [ADMINS, async ({ site }) => ({ ...asSeen(await site.book()), action: 'approve' })],
  'check-import': [ADMINS, ({ here }) => ({ ...here, ...newImport() })],
  'export-page': [ADMINS, ({ here }) => ({ ...here, part: 'requests' })],
  report: [ADMINS, ({ here }) => ({ ...here, ...RANGE, view: 'summary' })],
  'release-device': [CALLERS, () => ({ release_key: randomUUID() })],
  'scheduled-run': [NOBODY, () => ({})],
};
