import { createClient, isAuthRetryableFetchError } from '@supabase/supabase-js';
import { createApi } from './api.js';
import { Refusal, Unreachable } from './rules/failures.js';

const LARGEST_BODY = 256 * 1024;
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'authorization, apikey, content-type, x-client-info',
  'Access-Control-Allow-Methods': 'POST, OPTIONS',
  'Access-Control-Max-Age': '7200',
};

const answer = (body, status = 200) => Response.json(body ?? null, { status, headers: CORS });

/** Serves POST calls, and answers a refusal in the same shape as the data API does. */
export function serve(handle) {
  Deno.serve(async (call) => {
    if (call.method === 'OPTIONS') return new Response(null, { status: 204, headers: CORS });
    try {
      if (call.method !== 'POST') throw new Refusal(405, 'bad_call');
      return answer(await handle(call));
    } catch (error) {
      if (error instanceof Refusal) {
        const { status, key, details } = error;
        return answer({ code: `PT${status}`, message: key, details: JSON.stringify(details) }, status);
      }
      console.error(error);
      return answer({ message: 'unavailable' }, error instanceof Unreachable ? 503 : 500);
    }
  });
}

/** Checks the caller and the input, then hands over an API that acts with the caller's own token. */
export function serveSignedIn(schema, handle, { largestBody } = {}) {
  serve(async (call) => {
    const { client, user } = await identify(call);
    return handle({ api: createApi(client), user, input: await readInput(call, schema, largestBody) });
  });
}

export async function readInput(call, schema, largestBody = LARGEST_BODY) {
  const parsed = schema.safeParse(await readJson(call, largestBody));
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new Refusal(422, 'invalid', { field: path.join('.'), message });
}

async function identify(call) {
  const token = call.headers.get('Authorization')?.replace(/^Bearer /i, '');
  const key = call.headers.get('apikey');
  if (!token || !key) throw new Refusal(401, 'signed_out');

  const client = createClient(Deno.env.get('SUPABASE_URL'), key, {
    global: { headers: { Authorization: `Bearer ${token}` } },
    auth: { persistSession: false, autoRefreshToken: false },
  });
  const { data, error } = await client.auth.getUser(token);
  if (isAuthRetryableFetchError(error)) throw new Unreachable(error);
  if (error) throw new Refusal(401, 'signed_out');
  return { client, user: data.user };
}

async function readJson(call, largest) {
  let size = 0;
  const limit = new TransformStream({
    transform(chunk, stream) {
      size += chunk.byteLength;
      if (size > largest) stream.error(new RangeError('The body is past its limit'));
      else stream.enqueue(chunk);
    },
  });
  try {
    return await new Response(call.body?.pipeThrough(limit)).json();
  } catch {
    throw size > largest ? new Refusal(413, 'too_large', { bytes: largest }) : new Refusal(400, 'bad_call');
  }
}
