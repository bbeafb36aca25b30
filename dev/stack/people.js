import { randomUUID } from 'node:crypto';
import { createClient } from '@supabase/supabase-js';
import { createApi } from '#api';
import { stackAddress } from './address.js';
import { watchMail } from './mail.js';
import { waitFor } from './waitFor.js';

export const newEmail = (name = 'person') => `${name}.${randomUUID().slice(0, 13)}@gateboard.test`;

/** The API as someone who is signed out. `fetch` can be wrapped, to drop or slow calls. */
export function newApi({ fetch } = {}) {
  const { url, key } = stackAddress();
  return createApi(
    createClient(url, key, {
      auth: { persistSession: false, autoRefreshToken: false },
      global: { fetch },
      // Realtime is not used, and its default transport throws on Node 20.
      realtime: { transport: class {} },
    }),
  );
}

/** Runs `ask`, and gives the code that it had mailed to the address. */
export async function mailedCode(email, ask) {
  const mailed = await watchMail();
  await ask();
  return waitFor(async () => (await mailed()).findLast((mail) => mail.email === email)?.code, `a code for ${email}`);
}

const orThrow = ({ data, error }) => (error ? Promise.reject(error) : data);

/** Signs in by mailed code, as the app does. The person is also their API: `person.rpc(...)`. */
export async function signIn(email, options) {
  const api = newApi(options);
  const token = await mailedCode(email, () => api.client.auth.signInWithOtp({ email }).then(orThrow));
  const { session } = await api.client.auth.verifyOtp({ email, token, type: 'email' }).then(orThrow);
  return { ...api, id: session.user.id, email, session };
}

/** A signed-in person with an account and a name. */
export async function newPerson(name = 'Sam Keller', { email = newEmail(), phone, ...options } = {}) {
  const person = await signIn(email, options);
  await person.invoke('start-account');
  await person.run((db) => db.from('profiles').update({ display_name: name, phone }).eq('id', person.id));
  return { ...person, name };
}
