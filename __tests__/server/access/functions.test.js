import { sql } from '@/dev/stack/database';
import { EDGE_FUNCTIONS, deployedFunctions } from './edgeFunctions';
import { SQL_FUNCTIONS } from './sqlFunctions';
import { CALLERS, MEMBERS, newStage, onlyFor, outcomesFor, recordOf, refusalOf } from './stage';

let shared;
beforeAll(async () => {
  shared = await newStage();
});

test('every SQL function is listed', async () => {
  // A local stack may add a helper of its own, which no migration makes.
  const found = await sql(
    `select proname from pg_proc where pronamespace = 'public'::regnamespace and proname <> '_local_admin'`,
  );
  expect(Object.keys(SQL_FUNCTIONS).sort()).toEqual(found.map(({ proname }) => proname).sort());
});

test('every Edge Function is listed', () => {
  expect(Object.keys(EDGE_FUNCTIONS).sort()).toEqual(deployedFunctions().sort());
});

describe.each([
  ['rpc', SQL_FUNCTIONS],
  ['invoke', EDGE_FUNCTIONS],
])('%s', (door, table) => {
  test.each(Object.entries(table))('%s serves only those it should', async (name, [allowed, argsFor, options = {}]) => {
    const stage = options.ownStage ? await newStage() : shared;
    const { callers, secrets, elsewhere } = stage;
    const toldStrangers = [];
    async function attempt(caller, args) {
      try {
        const answer = await caller[door](name, args);
        if (!MEMBERS.some((member) => callers[member] === caller)) toldStrangers.push(answer);
        return 'allowed';
      } catch (error) {
        return refusalOf(error, options.refusedAs);
      }
    }

    const args = await argsFor(stage, callers.member);
    const before = await recordOf(stage);
    const others = CALLERS.filter((caller) => !allowed.includes(caller));
    const outcomes = await outcomesFor(stage, (caller) => attempt(caller, args), others);
    // Their own project's id gets an admin past the role check, with ids from this project in the other arguments.
    if (args.project_id) await attempt(callers.adminElsewhere, { ...args, project_id: elsewhere.id });
    expect(await recordOf(stage)).toEqual(before);

    for (const caller of allowed)
      outcomes[caller] = await attempt(callers[caller], await argsFor(stage, callers[caller]));
    expect(outcomes).toEqual(onlyFor(allowed));
    expect(secrets.filter((secret) => JSON.stringify(toldStrangers).includes(secret))).toEqual([]);
  });
});
