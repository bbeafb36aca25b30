import { z } from 'zod';
import { serveSignedIn } from '../_shared/serve.js';

const cursor = z.object({ number: z.int(), at: z.iso.datetime({ offset: true }), id: z.guid() }).partial();
const schema = z.object({ project_id: z.guid(), part: z.string().regex(/^[a-z]{1,20}$/), after: cursor.nullish() });

serveSignedIn(schema, ({ api, input }) =>
  input.part === 'counts' ? api.rpc('export_counts', { project_id: input.project_id }) : api.rpc('export_page', input),
);
