import { FailureBanner } from './Banner';
import { Button } from './Button';

/** The foot of a list that comes in pages, so that one with more to it never looks complete. */
export function MorePages({ query, label = 'Show more', look = 'plain' }) {
  if (!query.hasNextPage) return null;
  return (
    <>
      <FailureBanner error={query.isFetchNextPageError && query.error} className="mb-2" />
      <Button label={label} look={look} busy={query.next.busy} onPress={query.next.load} />
    </>
  );
}
