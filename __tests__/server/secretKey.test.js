import { createClient } from '@supabase/supabase-js';
import { serviceApi } from '@/supabase/functions/_shared/serviceApi';

jest.mock('@supabase/supabase-js', () => ({ createClient: jest.fn() }));

test.each([
  ['{"billing":"other","default":"usual"}', 'usual'],
  ['{"renamed":"only"}', 'only'],
  ['{}', 'legacy'],
  [undefined, 'legacy'],
])('with the secret keys %s, the functions use the %s one', (keys, used) => {
  const env = { SUPABASE_URL: 'url', SUPABASE_SECRET_KEYS: keys, SUPABASE_SERVICE_ROLE_KEY: 'legacy' };
  globalThis.Deno = { env: new Map(Object.entries(env)) };
  serviceApi();
  expect(createClient).toHaveBeenLastCalledWith('url', used, expect.anything());
});
