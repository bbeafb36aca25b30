import { useQuery } from '@tanstack/react-query';
import { personQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

/** The server stops counting here. */
export const MOST_COUNTED = 1000;

export const useUnreadNotices = () =>
  useQuery(personQuery(['notices', 'unread'], { queryFn: () => api.rpc('count_unread_notices') })).data ?? 0;
