// Verifies the test store's receipts, by the contract in docs/billing.md.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { stackAddress } from '../stack/address.js';
import { readTestReceipt } from '../stand-ins/gateways/testStore.js';

const PORT_OFFSET = 12;
const SECRET = 'local-verifier';

export const secrets = ({ port, hostFromFunctions }) => ({
  RECEIPT_VERIFIER_URL: `http://${hostFromFunctions}:${port + PORT_OFFSET}/`,
  RECEIPT_VERIFIER_SECRET: SECRET,
});

/** For tests: from now on the verifier lays these fields over its verdict on this receipt. The status 'down' gives a 503. */
export async function setVerdict(receipt, verdict) {
  await fetch(`http://127.0.0.1:${stackAddress().port + PORT_OFFSET}/`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${SECRET}` },
    body: JSON.stringify({ receipt, verdict }),
  });
}

function verdictOn(receipt) {
  const paid = readTestReceipt(receipt);
  if (!paid.subscription_id) return { status: 'invalid' };
  return { status: Date.parse(paid.paid_until) > Date.now() ? 'active' : 'ended', ...paid };
}

export async function start({ port, secrets: given }) {
  const overrides = new Map();
  const server = createServer(async (call, answer) => {
    if (call.headers.authorization !== `Bearer ${SECRET}`) return answer.writeHead(401).end();
    const body = await json(call).catch(() => null);
    if (typeof body?.receipt !== 'string') return answer.writeHead(400).end();
    if (call.method === 'PUT') {
      overrides.set(body.receipt, body.verdict);
      return answer.writeHead(204).end();
    }
    const verdict = { ...verdictOn(body.receipt), ...overrides.get(body.receipt) };
    answer.writeHead(verdict.status === 'down' ? 503 : 200, { 'Content-Type': 'application/json' });
    answer.end(JSON.stringify(verdict));
  });
  // Functions in Docker cannot reach this computer's loopback.
  const host = given.RECEIPT_VERIFIER_URL.includes('127.0.0.1') ? '127.0.0.1' : '0.0.0.0';
  await once(server.listen(port + PORT_OFFSET, host), 'listening');
  return () => server.close();
}
