import { Refusal, Unreachable } from './rules/failures.js';

/** The data API stops at this many rows without saying so. */
const API_PAGE = 1000;

// 401 is a token that has run out, which the next refresh mends.
const WORTH_RETRYING = new Set([401, 408, 429]);

/** Only an answer with a database code is final: a gateway's or a captive portal's page has none. */
function failureOf(error, status) {
  if (!error?.code || status < 400 || status >= 500 || WORTH_RETRYING.has(status)) return new Unreachable(error);
  if (/^PT4\d\d$/.test(error.code)) return new Refusal(status, error.message, JSON.parse(error.details));
  if (!/^([0-9A-Z]{5}|PGRST\d+)$/.test(error.code)) return new Unreachable(error);
  return new Refusal(status, error.code === '42501' ? 'not_allowed' : 'bad_call', {}, error);
}

/**
 * The calls that the app, the Edge Functions and the tests make. Each gives its data, or throws a
 * Refusal or an Unreachable.
 */
export function createApi(client) {
  /** Runs a query, as in `api.run((db) => db.from('gates').select())`. */
  async function run(build) {
    const { data, error, status } = await build(client).retry(false);
    if (error) throw failureOf(error, status);
    return data;
  }

  /** Reads every row of a select, a page at a time, in the order of a unique `key`, or of `sortBy` and then that key. */
  async function readAll(build, { key = 'id', sortBy } = {}) {
    const rows = [];
    for (;;) {
      const last = rows.at(-1);
      const page = await run((db) => {
        const query = (sortBy ? build(db).order(sortBy) : build(db)).order(key).limit(API_PAGE);
        if (!last) return query;
        if (!sortBy) return query.gt(key, last[key]);
        return query
          .gte(sortBy, last[sortBy])
          .or(`${sortBy}.gt.${JSON.stringify(last[sortBy])},${key}.gt.${last[key]}`);
      });
      rows.push(...page);
      if (page.length < API_PAGE) return rows;
    }
  }

  /** Calls a SQL function. Its parameters start with `p_` there, to tell them from columns. */
  function rpc(name, args = {}) {
    const named = Object.fromEntries(Object.entries(args).map(([key, value]) => [`p_${key}`, value]));
    return run((db) => db.rpc(name, named));
  }

  /** Calls an Edge Function. */
  async function invoke(name, body = {}) {
    const { data, error, response } = await client.functions.invoke(name, { body });
    if (!response?.headers.get('Content-Type')?.includes('json')) throw new Unreachable(error);
    if (error) throw failureOf(await response.json().catch(() => error), response.status);
    return data;
  }

  return { client, run, readAll, rpc, invoke };
}
