import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Loaded';

export const UNKNOWN_WORDS = { loading: 'Loading', missing: 'Not on this device yet' };

/** Stands in a list for days that have not been read, so that they never look free. */
export function UnknownDays({ state, onRetry }) {
  if (state === 'loading') return <Skeleton rows={2} />;
  return (
    <Banner
      kind="warning"
      icon="cloud-offline-outline"
      title={UNKNOWN_WORDS.missing}
      text="There may be bookings here. They will load when you have a signal."
    >
      <Button label="Retry" icon="refresh" look="card" onPress={onRetry} />
    </Banner>
  );
}
