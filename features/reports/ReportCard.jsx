import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { toast } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { shareFile } from '@/utils/shareFile';
import { usePeriod } from './queries';
import { csvFileOf } from './tables';

function CsvButton({ name, columns, rows }) {
  const { range } = usePeriod();
  const sharing = useMutation({
    mutationFn: () => shareFile(csvFileOf(name, range, columns, rows)),
    onError: () => toast('The file could not be shared. Try again.'),
  });
  return (
    <Button
      label="CSV"
      aria-label={`Share as CSV: ${name}`}
      icon="share-outline"
      look="plain"
      className="-my-2 -mr-3"
      busy={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}

/** A chart or a table under its title. `csv` is `{ name, columns, rows }`, for a table that can be shared. */
export function ReportPart({ title, note, csv, actions, level = 2, className = '', children }) {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          aria-level={level}
          size={level === 2 ? 'heading' : 'body'}
          weight="semibold"
          className="flex-1 py-1"
        >
          {title}
        </Text>
        {actions}
        {csv && <CsvButton {...csv} />}
      </View>
      {Boolean(note) && (
        <Text size="small" tone="textSoft" className="-mt-2">
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

export function ReportCard({ className, ...part }) {
  return (
    <Card className={className}>
      <ReportPart {...part} />
    </Card>
  );
}

/** Side by side where there is room, and one under the other elsewhere. Give each child `xl:flex-1`. */
export function Pair({ className = 'gap-3', children }) {
  return <View className={`xl:flex-row xl:items-start ${className}`}>{children}</View>;
}
