import { createClient } from '@supabase/supabase-js';
import { createApi } from './api.js';

/** Hosted Supabase names its secret keys in one object, and is retiring the older key, which a local stack may still use. */
function secretKey() {
  const keys = JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS') || '{}');
  return keys.default ?? Object.values(keys)[0] ?? Deno.env.get('SUPABASE_SERVICE_ROLE_KEY');
}

/** The API with the secret key, which no policy holds back. For work that no session stands behind. */
export function serviceApi() {
  return createApi(
    createClient(Deno.env.get('SUPABASE_URL'), secretKey(), {
      auth: { persistSession: false, autoRefreshToken: false },
    }),
  );
}
