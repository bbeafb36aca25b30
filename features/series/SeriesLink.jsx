import { useState } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useSeries } from './queries';
import { SeriesDialog } from './SeriesDialog';

/** Says where a request stands in its repeat, and opens the others. */
export function SeriesLink({ request }) {
  const series = useSeries(request.series_id);
  const [open, setOpen] = useState(false);
  const place = (series.data?.findIndex(({ id }) => id === request.id) ?? -1) + 1;
  const label = place ? `Part of a repeat: ${place} of ${series.data.length}` : 'Part of a repeat';
  return (
    <>
      <Touch
        aria-label={label}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-md border border-line px-3"
      >
        <Icon name="repeat" size={20} tone="brandText" />
        <Text size="small" weight="semibold" className="flex-1">
          {label}
        </Text>
        <Icon name="chevron-forward" size={18} tone="textHint" />
      </Touch>
      {open && <SeriesDialog request={request} series={series} onClose={() => setOpen(false)} />}
    </>
  );
}
