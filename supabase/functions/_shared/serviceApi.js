import { createClient } from '@supabase/supabase-js';
import { createApi } from './api.js';

/** The API with the secret key, which no policy holds back. For work that no session stands behind. */
export function serviceApi() {
  return createApi(
    createClient(Deno.env.get('SUPABASE_URL'), Deno.env.get('SUPABASE_SERVICE_ROLE_KEY'), {
      auth: { persistSession: false, autoRefreshToken: false },
    }),
  );
}
