import { useEffect, useRef, useState } from 'react';
import { Refusal } from '#rules/failures';
import { inTurn } from '@/utils/inTurn';
import { buildExport } from './buildExport';
import { HAND_OVER, clearExports } from '@/utils/exportFiles';
import { exportSource } from './queries';

// A browser drops downloads that start in one burst.
const BETWEEN_DOWNLOADS_MS = 250;

// A cancelled export closes its file before the next one clears the folder.
const oneAtATime = inTurn();

/** Runs an export. Its state has `progress` while it runs, then its `result` or an `error`. Leaving cancels it. */
export function useExport() {
  const [state, setState] = useState({});
  const current = useRef(null);
  useEffect(() => () => void (current.current = null), []);

  async function handOver(file) {
    const error = await file.handOver().then(
      () => undefined,
      (cause) => new Refusal(500, 'not_shared', {}, cause),
    );
    setState((shown) => ({ ...shown, error }));
  }

  async function start(project, format) {
    const run = (current.current = {});
    const show = (next) => current.current === run && setState(next);
    function checkCancelled() {
      if (current.current !== run) throw new Error('The export was cancelled');
    }

    async function build() {
      checkCancelled();
      await clearExports();
      const onProgress = (progress) => show({ progress });
      try {
        return await buildExport({ project, format, source: exportSource(project.id), onProgress, checkCancelled });
      } catch (error) {
        await clearExports();
        throw error;
      }
    }

    show({ progress: { step: 'Starting', share: 0 } });
    try {
      const result = await oneAtATime(build);
      show({ result });
      for (const file of HAND_OVER.allAtOnce ? result.files : result.files.slice(0, 1)) {
        checkCancelled();
        await handOver(file);
        await new Promise((resolve) => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
      }
    } catch (error) {
      show({ error });
    }
  }

  function reset() {
    current.current = null;
    setState({});
  }

  return { ...state, start, reset, handOver };
}
