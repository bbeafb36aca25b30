import { firstUnreadOf, rowsOf } from './threadRows';

const said = (id, actor_id, more) => ({
  id,
  kind: 'commented',
  actor_id,
  comment: { id: `c${id}`, body: 'Hi', ...more },
});
const queued = (id, kind, args, state = 'waiting') => ({ id, kind, args, state, order: 0 });

test('a comment shows once, whether it is queued, on the server or both', () => {
  const items = [queued('c2', 'add_comment', { body: 'Hi' }), queued('c9', 'add_comment', { body: 'No' }, 'refused')];
  const created = { id: 1, kind: 'created' };
  expect(rowsOf([created], items, 'sam')).toMatchObject([{ key: '1' }, { key: 'c2', waiting: true }]);
  const synced = rowsOf([said(2, 'sam'), created, said(2, 'sam')], items, 'sam', 'comments');
  expect(synced).toEqual([{ ...said(2, 'sam'), key: 'c2' }]);
});

test('queued changes show in order, and a refused one does not', () => {
  const items = [
    queued('a', 'edit_comment', { comment_id: 'c1', body: 'Hello' }),
    queued('b', 'acknowledge_comment', { comment_id: 'c1', acknowledged: true }),
    queued('c', 'delete_comment', { comment_id: 'c1' }, 'refused'),
  ];
  expect(rowsOf([said(1, 'sam', { acknowledged_by: ['dana'] })], items, 'sam')[0].comment).toEqual({
    id: 'c1',
    body: 'Hello',
    edited: true,
    acknowledged_by: ['dana', 'sam'],
  });
});

test('what was read with no signal is not new again', () => {
  const thread = { first_unread: 1, entries: [said(1, 'dana'), said(2, 'sam'), said(3, 'dana')] };
  expect([0, 1, 3].map((readTo) => firstUnreadOf(thread, readTo, 'sam'))).toEqual([1, 3, null]);
});
