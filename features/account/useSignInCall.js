import { useRef, useState } from 'react';
import { signInSentence, withinTimeout } from './signInFailure';

/** Runs one sign-in call at a time. `attempt` resolves to whether it worked. */
export function useSignInCall() {
  const [state, setState] = useState({ busy: false, problem: null });
  const running = useRef(false);

  async function attempt(call) {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await withinTimeout(call).then(() => null, signInSentence);
    running.current = false;
    setState({ busy: false, problem });
    return !problem;
  }

  return { ...state, attempt };
}
