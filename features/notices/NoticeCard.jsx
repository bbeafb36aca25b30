import { View } from 'react-native';
import { topicOf, wordsOf } from '#rules/notices';
import { toSite } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { formatShortDate, formatTime, formatTimeRange } from '@/utils/format';

const FORMAT = { date: formatShortDate, time: formatTime, range: formatTimeRange };

const TINTS = {
  brandText: 'brandTint',
  success: 'successTint',
  warning: 'warningTint',
  danger: 'dangerTint',
  textSoft: 'fill',
};

const LOOKS = {
  needs_approval: ['time-outline', 'warning'],
  cancel_asked: ['hand-left-outline', 'warning'],
  join_asked: ['person-add-outline', 'warning'],
  moved: ['swap-horizontal', 'warning'],
  edited: ['create-outline', 'textSoft'],
  trial_ending: ['hourglass-outline', 'warning'],
  approved: ['checkmark-circle-outline', 'success'],
  restored: ['arrow-undo-outline', 'success'],
  arrived: ['enter-outline', 'success'],
  completed: ['checkmark-done', 'success'],
  rejected: ['close-circle-outline', 'danger'],
  voided: ['ban-outline', 'danger'],
  closure_hit: ['remove-circle-outline', 'danger'],
  plan_expired: ['lock-closed-outline', 'danger'],
  assigned_to_you: ['person-outline', 'brandText'],
  named_escort: ['walk-outline', 'brandText'],
  commented: ['chatbubble-outline', 'brandText'],
  mentioned: ['at', 'brandText'],
  reminder: ['alarm-outline', 'brandText'],
  digest: ['today-outline', 'brandText'],
};
const PLAIN_LOOK = ['calendar-outline', 'textSoft'];

/** `zone` is the one that the list's days are in. `withProject` is for someone who is on more than one. */
export function NoticeCard({ notice, zone, withProject, onOpen }) {
  const { colors } = useTheme();
  const { heading, subject, lines, remark } = wordsOf(notice, FORMAT);
  const [icon, tone] = LOOKS[topicOf(notice)] ?? PLAIN_LOOK;
  const time = formatTime(toSite(notice.at, zone).time);
  const spoken = [
    `${heading}: ${subject}`,
    ...lines,
    remark,
    withProject && notice.project_name,
    time,
    notice.unread && 'Unread',
  ];
  return (
    <Touch
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={onOpen}
      className="mb-2 flex-row overflow-hidden rounded-md border border-line bg-card"
    >
      <View className={`w-1.5 ${notice.unread ? 'bg-brand' : 'bg-card'}`} />
      <View className="flex-1 flex-row gap-3 py-3 pl-2.5 pr-3">
        <View
          className="h-10 w-10 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[TINTS[tone]] }}
        >
          <Icon name={icon} size={21} tone={tone} />
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text size="small" weight="semibold" tone={tone} numberOfLines={1} className="flex-1">
              {heading}
            </Text>
            <Text size="caption" tone="textHint">
              {time}
            </Text>
            {notice.unread && <View className="h-2.5 w-2.5 rounded-full bg-brand" />}
          </View>
          <Text weight={notice.unread ? 'bold' : 'regular'} numberOfLines={2}>
            {subject}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} size="small" tone="textSoft" numberOfLines={lines.length > 1 ? 1 : 3}>
              {line}
            </Text>
          ))}
          {Boolean(remark) && (
            <Text size="small" tone={notice.comment || notice.note ? 'text' : 'textHint'} numberOfLines={3}>
              {remark}
            </Text>
          )}
          {withProject && (
            <View className="flex-row items-center gap-1 pt-1">
              <Icon name="business-outline" size={14} tone="textHint" />
              <Text size="caption" weight="semibold" tone="textHint" numberOfLines={1} className="flex-1">
                {notice.project_name}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touch>
  );
}
