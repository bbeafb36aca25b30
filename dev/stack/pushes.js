import { randomUUID } from 'node:crypto';
import { gatewayPort } from '../services/pushGateway.js';
import { stackAddress } from './address.js';
import { newApi } from './people.js';

async function askGateway(body) {
  const { port, secrets } = stackAddress();
  const answer = await fetch(`http://127.0.0.1:${gatewayPort(port)}/device`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secrets.PUSH_GATEWAY_SECRET}` },
    body: JSON.stringify(body),
  });
  return answer.json();
}

/** A device as the fake gateway knows it. */
export const deviceAt = (token) => ({
  token,
  /** The payloads that reached it, oldest first. */
  received: async () => (await askGateway({ token })).received,
  /** How many calls named it, failed ones included. */
  calls: async () => (await askGateway({ token })).calls,
  /** 'up'; 'down' fails every call that names it; 'busy' asks for a retry of it alone; 'dead' reports it gone. */
  set: (state) => askGateway({ token, state }),
});

/** Registers a new phone for a person. `release()` is what the phone does once they have signed out. */
export async function newDevice(person, { locale = 'en-US', token = `fake-${randomUUID()}` } = {}) {
  const release_key = randomUUID();
  await person.rpc('register_push_token', { token, platform: 'ios', locale, release_key });
  return { ...deviceAt(token), release: () => newApi().invoke('release-device', { release_key }) };
}

export const setPreferences = (person, project, changes) =>
  person.run((db) => db.from('notification_prefs').upsert({ project_id: project.id, user_id: person.id, ...changes }));
