import { useEffect, useRef, useState } from 'react';
import { HAND_OVER, clearExports } from '@/utils/exportFiles';
import { inTurn } from '@/utils/inTurn';
import { pause } from '@/utils/pause';
import { buildExport } from './buildExport';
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
      (failure) => failure,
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
      let shown;
      function onProgress({ step, share }) {
        const percent = Math.round(share * 100);
        if (step !== shown?.step || percent !== shown.percent) show({ progress: (shown = { step, percent }) });
      }
      try {
        return await buildExport({ project, format, source: exportSource(project.id), onProgress, checkCancelled });
      } catch (error) {
        await clearExports();
        throw error;
      }
    }

    show({ progress: { step: 'Starting', percent: 0 } });
    try {
      const result = await oneAtATime(build);
      show({ result });
      for (const file of HAND_OVER.allAtOnce ? result.files : result.files.slice(0, 1)) {
        checkCancelled();
        await handOver(file);
        await pause(BETWEEN_DOWNLOADS_MS);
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
