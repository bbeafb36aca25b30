import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Unreachable } from '#rules/failures';
import { onReconnect } from '@/utils/connection';

export const codeQuery = (name, load) => ({
  queryKey: ['code', name],
  queryFn: () => load().catch((cause) => Promise.reject(new Unreachable(cause))),
  meta: { fleeting: true },
  staleTime: Infinity,
  structuralSharing: false,
});

/** Code that is fetched when it is first used. React.lazy would remember a load that had no signal, and never try again. */
export function useCode(name, load) {
  const query = useQuery(codeQuery(name, load));
  const { data, refetch } = query;
  useEffect(() => (data ? undefined : onReconnect(() => refetch())), [data, refetch]);
  return query;
}
