import { memo } from 'react';
import { View } from 'react-native';
import { toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { useLayout } from '@/components/useLayout';
import { TYPE_LABELS } from '@/constants/labels';
import { useProject } from '@/store/project';
import { dotted, formatAmount, formatHours } from '@/utils/format';
import { KINDS } from './kinds';
import { spelledDate } from './questionWords';

const VERDICTS = {
  ready: { icon: 'checkmark-circle', tone: 'success', noteTone: 'warning', word: () => 'valid' },
  error: { icon: 'alert-circle', tone: 'danger', noteTone: 'danger', word: (n) => (n === 1 ? 'error' : 'errors') },
  skipped: { icon: 'remove-circle-outline', tone: 'textSoft', noteTone: 'textSoft', word: () => 'skipped' },
};

/** A count for each verdict. Pressing one shows only its rows. */
export function VerdictCounts({ lines, only, onChange }) {
  return (
    <View className="flex-row gap-2">
      {Object.entries(VERDICTS).map(([verdict, { icon, tone, word }]) => {
        const count = lines[verdict].length;
        return (
          <Touch
            key={verdict}
            role="checkbox"
            aria-checked={only === verdict}
            aria-label={`${count.toLocaleString()} ${word(count)}`}
            disabled={count === 0}
            onPress={() => onChange(only === verdict ? null : verdict)}
            className={`flex-1 rounded-lg border-2 bg-card px-3 py-2 ${only === verdict ? 'border-brand' : 'border-line'}`}
          >
            <Text size="title" weight="bold" tone={count ? tone : 'textHint'} numberOfLines={1} adjustsFontSizeToFit>
              {count.toLocaleString()}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-1">
              <Icon name={icon} size={14} tone={count ? tone : 'textHint'} />
              <Text size="caption" weight="semibold" tone="textSoft">
                {word(count)}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

export function TableHead({ kind }) {
  const { wide } = useLayout();
  const heading = (text, className) => (
    <Text size="caption" weight="semibold" tone="textSoft" className={`uppercase ${className}`}>
      {text}
    </Text>
  );
  return (
    <View className="flex-row gap-3 rounded-t-lg border border-line bg-fill px-3 py-2.5">
      {heading('Row', 'min-w-9')}
      {heading(KINDS[kind].title, 'flex-1')}
      {wide && kind === 'requests' && heading('When', 'w-40')}
      {wide && heading('Check', 'w-52')}
    </View>
  );
}

function When({ request: { starts_at, ends_at }, className }) {
  const zone = useProject().time_zone;
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      <Text size="small">{spelledDate(toSite(starts_at, zone).date)}</Text>
      <Text size="small">{formatHours(starts_at, ends_at, zone)}</Text>
    </View>
  );
}

export const TableRow = memo(function TableRow({ kind, line, last }) {
  const { row, verdict, notes, fields } = line;
  const { wide } = useLayout();
  const { units } = useProject();
  const { icon, tone, noteTone } = VERDICTS[verdict];
  const marked = verdict === 'ready' && notes.length > 0;
  const [name, described] = fields ? KINDS[kind].describe(fields) : [line.name];
  const request = kind === 'requests' ? fields : undefined;
  const detail = dotted(
    TYPE_LABELS[request?.type],
    described,
    request?.load_kg && formatAmount(request.load_kg, 'weight', units),
    request?.volume_m3 && formatAmount(request.volume_m3, 'volume', units),
  );
  const sign = <Icon name={marked ? 'warning' : icon} size={20} tone={marked ? 'warning' : tone} />;
  const note = (
    <Text size="small" weight="semibold" tone={notes.length ? noteTone : tone} className="shrink">
      {notes.join(' ') || 'Valid'}
    </Text>
  );

  return (
    <View
      testID={`import-row-${row}`}
      className={`flex-row items-start gap-3 border-x border-b border-line bg-card p-3 ${last ? 'rounded-b-lg' : ''}`}
    >
      <Text weight="semibold" tone="textHint" className="min-w-9">
        {row}
      </Text>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          {request && <TypeIcon type={request.type} size={16} />}
          <Text weight="semibold" tone={name ? 'text' : 'textHint'} numberOfLines={2} className="flex-1">
            {name || 'No name'}
          </Text>
        </View>
        {request && !wide && <When request={request} className="" />}
        {Boolean(detail) && (
          <Text size="small" tone="textSoft">
            {detail}
          </Text>
        )}
        {!wide && notes.length > 0 && note}
      </View>
      {request && wide && <When request={request} className="w-40" />}
      <View className={wide ? 'w-52 flex-row gap-1.5' : ''}>
        {sign}
        {wide && note}
      </View>
    </View>
  );
});
