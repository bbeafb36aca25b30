import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { addDays } from '#rules/time';
import { Button } from '@/components/Button';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { Text } from '@/components/Text';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { useProject } from '@/store/project';
import { countOf, formatDay } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { ClosedCard } from './Closed';
import { listRows } from './listRows';
import { LIST_DAYS } from './periods';
import { UnknownDays } from './UnknownDays';

function Heading({ row: { title, date, lastDate, count, note } }) {
  const zone = useProject().time_zone;
  const days = [date, lastDate].filter(Boolean).map((each) => formatDay(each, zone));
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-1 pt-3">
      <Text role="heading" aria-level={2} size="heading" weight="bold" className="shrink">
        {title ?? days.join(' – ')}
      </Text>
      <Text size="small" tone="textSoft">
        {count ? countOf(count, 'booking') : note}
      </Text>
    </View>
  );
}

/** What is on now, next and later, and then day by day. */
export function ListView({ board, days, date, today, onOpen, onDate }) {
  const now = useNow();
  const [withEarlier, setWithEarlier] = useState(false);
  const rows = useMemo(() => listRows(days, { today, now, withEarlier }), [days, today, now, withEarlier]);

  function drawRow({ item: row }) {
    if (row.kind === 'heading') return <Heading row={row} />;
    if (row.kind === 'unknown') return <UnknownDays state={row.state} onRetry={board.refetch} />;
    if (row.kind === 'earlier') {
      return (
        <Button
          look="plain"
          label={`${withEarlier ? 'Hide' : 'Show'} ${row.count} earlier today`}
          icon={withEarlier ? 'chevron-up' : 'chevron-down'}
          onPress={() => setWithEarlier(!withEarlier)}
          className={withEarlier ? '' : '-mb-4'}
        />
      );
    }
    const { request } = row.span;
    if (!request) return <ClosedCard span={row.span} />;
    return <RequestListCard request={request} inConflict={board.conflictsOf(request).length > 0} onOpen={onOpen} />;
  }

  return (
    <View className="flex-1 border-t border-line">
      <FlatList
        key={date}
        data={rows}
        renderItem={drawRow}
        contentContainerClassName={`${PAGE_COLUMN} gap-2 px-3 pb-24`}
        ListFooterComponent={
          <Button
            label="The two weeks after"
            look="card"
            onPress={() => onDate(addDays(date, LIST_DAYS))}
            className="mt-3"
          />
        }
      />
    </View>
  );
}
