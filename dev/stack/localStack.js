import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ScriptError, findOnPath, fingerprint, importFolder, inRoot, onExit, run } from '../shell.js';
import { stackAddress } from './address.js';
import { closeDatabase, sql } from './database.js';
import { waitFor } from './waitFor.js';

const CONFIG_PORT = 54321;

/**
 * A local Supabase with its own name, ports and data. It takes the ten ports from one below `port`,
 * and leaves the ten after those to the web server and to dev/services.
 */
export async function localStack(name, port) {
  if (!findOnPath('supabase')) {
    throw new ScriptError('This needs the Supabase CLI on your PATH: https://supabase.com/docs/guides/cli');
  }
  const workdir = inRoot('.local', name);
  const services = await importFolder('dev/services');
  // The stock CLI takes its ports from config.toml; a light one without Docker takes --port.
  const isLight = (await run('supabase', ['--help'], { quiet: true })).includes('--port');
  const target = ['--workdir', workdir, ...(isLight ? ['--port', String(port)] : [])];
  const cli = (args, options = { quiet: true }) => run('supabase', [...args, ...target], options);

  const place = { port, hostFromFunctions: isLight ? '127.0.0.1' : 'host.docker.internal' };
  const secrets = Object.assign({}, ...services.map((service) => service.secrets?.(place)));
  const stateFile = path.join(workdir, 'running.json');
  const source = fingerprint(['supabase'], JSON.stringify([secrets, port]));

  function layOutWorkdir() {
    const folder = path.join(workdir, 'supabase');
    for (const part of ['migrations', 'functions', 'tests']) {
      rmSync(path.join(folder, part), { recursive: true, force: true });
    }
    cpSync(inRoot('supabase'), folder, { recursive: true });
    const config = readFileSync(inRoot('supabase/config.toml'), 'utf8')
      .replace(/^project_id = .*$/m, `project_id = "gateboard-${name}-${port}"`)
      .replace(/port = (543\d\d)/g, (_, given) => `port = ${Number(given) - CONFIG_PORT + port}`);
    writeFileSync(path.join(folder, 'config.toml'), config);
    const lines = Object.entries(secrets).map(([key, value]) => `${key}=${value}\n`);
    writeFileSync(path.join(folder, 'functions/.env'), lines.join(''));
  }

  const functionsAnswer = () =>
    fetch(`http://127.0.0.1:${port}/functions/v1/start-account`, { method: 'OPTIONS' }).then(
      (answer) => answer.ok,
      () => false,
    );

  async function untilReady() {
    const { url, key } = stackAddress();
    await waitFor(functionsAnswer, 'the Edge Functions to start', 180_000);
    const closed = await sql(
      `select from pg_namespace where nspname = 'private' and coalesce(cardinality(nspacl), 1) = 1`,
    );
    // The data API sets up its roles on its first call, and two first calls at once would collide.
    const read = () => fetch(`${url}/rest/v1/projects?limit=0`, { headers: { apikey: key } });
    await waitFor(async () => (await read()).status < 500, 'the data API to start');
    // A light stack opens every schema to those roles as it does so. Hosted Supabase does not.
    if (closed.length) await sql('revoke usage on schema private from anon, authenticated, service_role');
    await closeDatabase();
  }

  async function boot() {
    layOutWorkdir();
    // Whether to migrate the database or rebuild it is chosen once it can be looked at.
    rmSync(path.join(workdir, 'supabase/migrations'), { recursive: true });
    // Functions and secrets are read only at start.
    await cli(['stop']);
    const printed = await cli(['start']);
    const status = JSON.parse(await cli(['status', '-o', 'json']));
    const address = {
      port,
      url: status.API_URL,
      key: status.PUBLISHABLE_KEY ?? status.ANON_KEY,
      databaseUrl: status.DB_URL,
      mailUrl: status.MAILPIT_URL ?? status.INBUCKET_URL,
      mailLog: /mail and codes: (.+)/.exec(printed)?.[1],
      secrets,
    };
    process.env.GATEBOARD_STACK = JSON.stringify(address);
    await untilReady();
    writeFileSync(stateFile, JSON.stringify({ source, address }));
    return address;
  }

  /** Starts the stack unless it already runs today's files, and says where it is through GATEBOARD_STACK. */
  async function start({ keepRunning = false } = {}) {
    const wasRunning = await functionsAnswer();
    if (!wasRunning && !keepRunning) onExit(() => cli(['stop']));
    const last = wasRunning && existsSync(stateFile) && JSON.parse(readFileSync(stateFile, 'utf8'));
    const address = last.source === source ? last.address : await boot();
    process.env.GATEBOARD_STACK = JSON.stringify(address);
    return address;
  }

  /** Applies the migrations that the database lacks or, `afresh`, empties it and applies them all. */
  async function migrate({ afresh = false } = {}) {
    cpSync(inRoot('supabase/migrations'), path.join(workdir, 'supabase/migrations'), { recursive: true });
    await cli(afresh ? ['db', 'reset'] : ['migration', 'up', ...(isLight ? [] : ['--include-all'])]);
    await untilReady();
  }

  async function restart() {
    await cli(['stop']);
    await cli(['start']);
    await untilReady();
  }

  /** Starts the fakes. `live` is for a person at the app: they then run on a timer and print what they do. */
  async function startServices(address, { live = false } = {}) {
    for (const service of services) onExit(await service.start({ ...address, live }));
  }

  return { cli, start, migrate, restart, startServices };
}
