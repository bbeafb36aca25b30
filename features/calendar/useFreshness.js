import { useLastSynced } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { useNow } from '@/utils/useNow';
import { freshnessOf } from './freshness';

/** It draws its caller again at every poll, so keep it in a small part. */
export const useFreshness = () => freshnessOf({ syncedAt: useLastSynced(), now: useNow(5000), online: useIsOnline() });
