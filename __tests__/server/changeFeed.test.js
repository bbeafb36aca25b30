import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { newSite } from '@/dev/stack/sites';
import { createChangeFeed } from '@/store/changeFeed';
import { projectQuery } from '@/store/queries';

let site;
beforeAll(async () => {
  site = await newSite();
});

const since = (revision) => site.member.rpc('changes_since', { project_id: site.project.id, revision });

test('a cursor misses no change while 50 writers race', async () => {
  let { revision } = await since(null);
  let booked;
  Promise.all(Array.from({ length: 50 }, () => site.book())).then((requests) => (booked = requests));

  const seen = new Set();
  for (let last = false; !last;) {
    last = Boolean(booked);
    const answer = await since(revision);
    answer.changes?.forEach(({ id }) => seen.add(id));
    revision = answer.revision;
  }
  expect(booked.filter(({ id }) => !seen.has(id))).toEqual([]);
  expect(await since(revision)).toEqual({ revision });
});

test('a deletion is a change, and an unknown cursor asks for everything again', async () => {
  const { revision } = await since(null);
  await site.admin.rpc('remove_list_item', { project_id: site.project.id, list: 'gates', item_id: site.gateB });
  expect((await since(revision)).changes).toContainEqual({ topic: 'gates', id: site.gateB });
  expect(await since(revision + 1000)).toMatchObject({ reset: true });
});

test('a read that was in flight during a change does not end up looking fresh', async () => {
  const queryClient = new QueryClient();
  const feed = createChangeFeed({ queryClient, api: site.member, userId: site.member.id });
  feed.begin(site.project.id, (await since(null)).revision);

  let answered, deliver;
  const wasAnswered = new Promise((resolve) => (answered = resolve));
  const delivery = new Promise((resolve) => (deliver = resolve));
  const gates = new QueryObserver(
    queryClient,
    projectQuery(site.project.id, ['gates'], {
      watches: [{ topic: 'gates' }],
      async queryFn() {
        const rows = await site.member.run((db) => db.from('gates').select('name'));
        answered();
        await delivery;
        return rows;
      },
    }),
  );
  const stop = gates.subscribe(() => {});

  await wasAnswered;
  await site.add('gates', { name: 'Gate C' });
  setTimeout(deliver, 200);
  await feed.sync(site.project.id);
  expect(gates.getCurrentResult().data).toContainEqual({ name: 'Gate C' });
  stop();
  queryClient.clear();
});
