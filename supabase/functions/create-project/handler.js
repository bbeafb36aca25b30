import { z } from 'zod';
import { newProjectSchema } from '../_shared/rules/project.js';
import { serveSignedIn } from '../_shared/serve.js';

serveSignedIn(newProjectSchema.safeExtend({ id: z.guid() }), ({ api, input: { id, company, ...fields } }) =>
  api.rpc('create_project', { project_id: id, fields, company }),
);
