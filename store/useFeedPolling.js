import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '#rules/time';
import { onReconnect } from '@/utils/connection';
import { useUserScope } from './UserScope';

const POLL_MS = 3000;
const IDLE_POLL_MS = 15_000;
const IDLE_AFTER_MS = 5 * MINUTE;

let lastTouch = Date.now();
let constantWatchers = 0;
const wakers = new Set();

const isIdle = () => constantWatchers === 0 && Date.now() - lastTouch > IDLE_AFTER_MS;

/** The shell calls this on every touch, so that the poll knows that someone is looking. */
export function noteTouch() {
  const wasIdle = isIdle();
  lastTouch = Date.now();
  if (wasIdle) wakers.forEach((wake) => wake());
}

/** For a screen that is watched but never touched: the poll keeps its full pace while it is shown. */
export function useConstantPolling() {
  useEffect(() => {
    constantWatchers += 1;
    return () => {
      constantWatchers -= 1;
    };
  }, []);
}

/** Polls a project's change feed while the app is in front. */
export function useFeedPolling(projectId) {
  const { feed } = useUserScope();

  useEffect(() => {
    let timer;
    let round = 0;

    async function poll() {
      clearTimeout(timer);
      const thisRound = ++round;
      if (AppState.currentState === 'background' && constantWatchers === 0) return;
      const began = Date.now();
      // A failure shows as the board's age, and the next round tries again.
      await feed.sync(projectId).catch(() => {});
      const pace = isIdle() ? IDLE_POLL_MS : POLL_MS;
      if (thisRound === round) timer = setTimeout(poll, Math.max(pace - (Date.now() - began), 500));
    }

    poll();
    wakers.add(poll);
    const stopReconnect = onReconnect(poll);
    const appState = AppState.addEventListener('change', (state) => {
      lastTouch = Date.now();
      if (state === 'active') poll();
    });
    return () => {
      round += 1;
      clearTimeout(timer);
      wakers.delete(poll);
      stopReconnect();
      appState.remove();
    };
  }, [feed, projectId]);
}
