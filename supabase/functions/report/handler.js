import { reportSchema } from '../_shared/rules/report.js';
import { serveSignedIn } from '../_shared/serve.js';

serveSignedIn(reportSchema, ({ api, input: { view, ...args } }) => api.rpc(`report_${view}`, args));
