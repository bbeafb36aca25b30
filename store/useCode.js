import { useQuery } from '@tanstack/react-query';
import { Unreachable } from '#rules/failures';

/** Code that is fetched when it is first used. React.lazy would remember a load that had no signal, and never try again. */
export function useCode(name, load) {
  return useQuery({
    queryKey: ['code', name],
    queryFn: () => load().catch((cause) => Promise.reject(new Unreachable(cause))),
    meta: { fleeting: true },
    staleTime: Infinity,
    structuralSharing: false,
  });
}
