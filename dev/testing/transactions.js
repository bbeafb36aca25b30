// Holds a transaction open, so that a test can put a race in its worst order.
import pg from 'pg';
import { stackAddress } from '../stack/address.js';
import { sql } from '../stack/database.js';
import { waitFor } from '../stack/waitFor.js';

const open = [];

/** A transaction of the database's owner, in which functions take `person` for their caller. */
async function openTransaction(person) {
  const client = new pg.Client(stackAddress().databaseUrl);
  await client.connect();
  const query = async (text, values) => (await client.query(text, values)).rows;
  await query('begin');
  const [{ pid }] = await query(`select pg_backend_pid() as pid, set_config('request.jwt.claim.sub', $1, true)`, [
    person?.id ?? '',
  ]);
  const waitsFor = async (other) =>
    (await sql('select where $1 = any (pg_blocking_pids($2))', [other.pid, pid])).length;
  return {
    query,
    pid,
    untilHeldUpBy: (other) => waitFor(() => waitsFor(other), 'one transaction to wait for the other'),
    end: () => client.end(),
  };
}

/** One transaction for each person. They stay open until `endTransactions`. */
export async function openTransactions(...people) {
  const transactions = await Promise.all(people.map(openTransaction));
  open.push(...transactions);
  return transactions;
}

export const endTransactions = () => Promise.all(open.splice(0).map((transaction) => transaction.end()));

/** Runs `meanwhile` between a statement and its commit. */
export async function beforeCommit(statement, values, meanwhile) {
  const transaction = await openTransaction();
  try {
    await transaction.query(statement, values);
    await meanwhile();
    await transaction.query('commit');
  } finally {
    await transaction.end();
  }
}
