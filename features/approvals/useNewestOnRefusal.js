import { useState } from 'react';

/**
 * A dialog's copy of its request. Gives it, and a wrapper for the write: after a refusal for being out of date the
 * dialog has the newer copy, and what was typed can be sent again.
 */
export function useNewestOnRefusal(opened) {
  const [request, setRequest] = useState(opened);
  const watch = (write) =>
    write.catch((failure) => {
      if (failure.key === 'stale') setRequest(failure.details.request);
      throw failure;
    });
  return [request, watch];
}
