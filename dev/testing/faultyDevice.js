// The app's own outbox, change feed and stored cache, on a bad link and a phone that dies without warning.
import { randomUUID } from 'node:crypto';
import { createClient } from '@supabase/supabase-js';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createApi } from '#api';
import { boundsOf } from '#rules/time';
import { withQueued } from '../../features/requests/withQueued.js';
import { createChangeFeed } from '../../store/changeFeed.js';
import { callSqlFunction } from '../../store/outbox/callSqlFunction.js';
import { createOutbox } from '../../store/outbox/createOutbox.js';
import { projectQuery } from '../../store/queries.js';
import { createStoredCache } from '../../store/storedCache.js';
import { stackAddress } from '../stack/address.js';
import { memoryStorage } from './memoryStorage.js';

const never = () => new Promise(() => {});

function dayQuery(api, project, date) {
  const { from, to } = boundsOf(date, date, project.time_zone);
  return projectQuery(project.id, ['day', date], {
    watches: [{ topic: 'requests', from, to }],
    queryFn: () =>
      api.readAll((db) =>
        db.from('requests').select().eq('project_id', project.id).gte('starts_at', from).lt('starts_at', to),
      ),
  });
}

/** `happens(fault)` is asked at each step whether a 'restart', a 'lostCall' or a 'lostAnswer' strikes there. */
export function faultyDevice({ person, project, dates, happens, retryDelay }) {
  const disk = memoryStorage();
  const device = { person };

  function launch() {
    let alive = true;
    let announceDeath;
    const death = new Promise((resolve) => (announceDeath = resolve));

    function close() {
      alive = false;
      outbox.stop();
      cache.stop();
    }

    // The app can die on either side of anything that it waits for, and then does nothing more.
    function checkpoint() {
      if (alive && happens('restart')) {
        close();
        launch();
        announceDeath();
      }
      return alive || never();
    }
    const mortal =
      (step) =>
      async (...args) => {
        await Promise.resolve().then(checkpoint);
        return step(...args).finally(checkpoint);
      };

    async function badLink(...call) {
      if (happens('lostCall')) throw new TypeError('The call was lost');
      const answer = await fetch(...call);
      const body = await answer.text();
      if (happens('lostAnswer')) throw new TypeError('The answer was lost');
      return new Response(body || null, answer);
    }

    const { url, key } = stackAddress();
    const api = createApi(
      createClient(url, key, {
        accessToken: async () => person.session.access_token,
        global: { fetch: mortal(badLink) },
        realtime: { transport: class {} },
      }),
    );
    const { values, ...calls } = disk;
    const storage = Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, mortal(call)]));
    const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
    const feed = createChangeFeed({ queryClient, api, userId: person.id });
    const cache = createStoredCache({ storage, userId: person.id, queryClient });
    const sync = () => feed.sync(project.id);
    const outbox = createOutbox({
      storage,
      userId: person.id,
      newId: randomUUID,
      send: (item) => callSqlFunction(api, item),
      settle: sync,
      retryDelay,
    });

    async function open() {
      await cache.start();
      const days = dates.map((date) => new QueryObserver(queryClient, dayQuery(api, project, date)));
      days.forEach((day) => day.subscribe(() => {}));
      await outbox.start();
      const items = () => outbox.store.getState().items;
      const read = () => days.flatMap((day) => day.getCurrentResult().data ?? []);
      return {
        outbox,
        sync,
        items,
        shown: () =>
          withQueued(
            read(),
            items().filter((item) => item.patch),
          ),
      };
    }

    const opening = open();
    /** Does something in the open app. It gives undefined if the app died first. */
    device.inApp = (act) => Promise.race([death, opening.then(act)]);
    device.close = close;
  }

  launch();
  return device;
}
