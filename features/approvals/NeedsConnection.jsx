import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/utils/connection';

/** Stands beside an admin's decisions. It draws nothing while there is a signal. */
export function NeedsConnection() {
  if (useIsOnline()) return null;
  return <Banner icon="cloud-offline-outline" text="Approvals and other decisions need a connection." />;
}
