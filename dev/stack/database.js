import pg from 'pg';
import { stackAddress } from './address.js';

let pool;

/** Runs SQL as the database's owner, to set up what no user could: a past date, or 100,000 rows. */
export async function sql(text, values) {
  pool ??= new pg.Pool({ connectionString: stackAddress().databaseUrl, max: 4, allowExitOnIdle: true });
  return (await pool.query(text, values)).rows;
}

export async function closeDatabase() {
  await pool?.end();
  pool = undefined;
}
