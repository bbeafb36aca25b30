import { createStore } from 'zustand/vanilla';
import { Unreachable } from '#rules/failures';
import { MINUTE, overlaps } from '#rules/time';
import { inTurn } from '../utils/inTurn.js';
import { personKey, projectKey } from './queries.js';
import { whenIdle } from './whenIdle.js';

/** Whatever a watch or a change leaves unsaid counts as "any". */
const touches = (change, watch) =>
  change.topic === watch.topic &&
  (!change.id || !watch.id || change.id === watch.id) &&
  (!change.from || !watch.from || overlaps(change.from, change.to, watch.from, watch.to));

/** Asks the server what changed in a project, and refetches the reads that it touches. */
export function createChangeFeed({ queryClient, api, userId }) {
  const cache = queryClient.getQueryCache();
  const cursorKey = (projectId) => projectKey(projectId, 'cursor');
  const queues = new Map();
  const nextRounds = new Map();
  /** For each project, when its reads were last known to be current. */
  const syncedAt = createStore(() => ({}));

  // The cursor lives in the cache, so that it is stored in the same write as the data that it describes.
  function setCursor(projectId, revision) {
    const options = { queryKey: cursorKey(projectId), gcTime: Infinity, meta: { keep: true } };
    cache.build(queryClient, queryClient.defaultQueryOptions(options)).setData(revision);
  }

  /** Call it before a project's first read, with a revision that was read earlier still. */
  function begin(projectId, revision) {
    if (cache.findAll({ queryKey: projectKey(projectId) }).length === 0) setCursor(projectId, revision);
  }

  const refreshProjects = () => queryClient.invalidateQueries({ queryKey: personKey('projects') });

  // A read in flight may have been answered before the change, and would clear the mark as it lands.
  const markStale = (query) => whenIdle(cache, query, () => query.invalidate());

  async function poll(projectId) {
    const cursor = queryClient.getQueryState(cursorKey(projectId));
    const answer = await api.rpc('changes_since', { project_id: projectId, revision: cursor?.data ?? null });
    const changed = (watch) => answer.reset || answer.changes?.some((change) => touches(change, watch));

    const reads = cache.findAll({ queryKey: projectKey(projectId) });
    await Promise.all(reads.filter((query) => query.meta?.watches?.some(changed)).map(markStale));
    if (changed({ topic: 'project' }) || changed({ topic: 'people', id: userId })) await refreshProjects();
    // Each write of the cursor saves the cache, so an idle one is renewed only now and then.
    if (answer.revision !== cursor?.data || Date.now() - cursor.dataUpdatedAt > MINUTE) {
      setCursor(projectId, answer.revision);
    }
  }

  async function refetchShown(projectId) {
    const shown = { queryKey: projectKey(projectId), type: 'active' };
    const cutOff = (query) => query.state.error instanceof Unreachable;
    await queryClient.refetchQueries(
      { ...shown, predicate: (query) => query.state.isInvalidated || cutOff(query) },
      { cancelRefetch: false },
    );
    const failed = cache.findAll(shown).find(cutOff);
    if (failed) throw failed.state.error;
  }

  async function catchUp(projectId) {
    const began = Date.now();
    try {
      await poll(projectId);
    } catch (error) {
      if (error.key !== 'not_member') throw error;
      await refreshProjects();
      queryClient.removeQueries({ queryKey: projectKey(projectId) });
      return;
    }
    await refetchShown(projectId);
    syncedAt.setState({ [projectId]: began });
  }

  /** Resolves once the screens show everything that was committed before this call. */
  function sync(projectId) {
    if (!queues.has(projectId)) queues.set(projectId, inTurn());
    // Callers share a round that has not begun, so that a hundred sent writes cost two polls.
    if (!nextRounds.has(projectId)) {
      nextRounds.set(
        projectId,
        queues.get(projectId)(() => nextRounds.delete(projectId) && catchUp(projectId)),
      );
    }
    return nextRounds.get(projectId);
  }

  const lastSynced = (projectId) =>
    syncedAt.getState()[projectId] ?? queryClient.getQueryState(cursorKey(projectId))?.dataUpdatedAt;

  return { begin, sync, lastSynced, onSynced: syncedAt.subscribe };
}
