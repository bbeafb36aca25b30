import { z } from 'zod';
import { readInput, serve } from '../_shared/serve.js';
import { serviceApi } from '../_shared/serviceApi.js';

const schema = z.object({ release_key: z.guid() });

// It asks for no session, since the phone has signed out. The answer is the same whether or not the key fits a token.
serve(async (call) => serviceApi().rpc('release_push_tokens', await readInput(call, schema)));
