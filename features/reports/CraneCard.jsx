import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { dotted, formatMinutes } from '@/utils/format';
import { Bars } from './Bars';
import { COMPANY_COLUMNS, PICK_COLUMNS, basisOf, formatMin, formatPickTime } from './cranes';
import { formatNumber } from './figures';
import { Pair, ReportPart } from './ReportCard';
import { Table } from './Table';

const MINUTES = { value: (company) => company.minutes, format: formatMin };

const SHOWN_COLUMNS = [
  {
    label: 'Pick',
    value: (pick) => pick.title,
    detail: (pick) => `${formatPickTime(pick)}\n${dotted(`#${pick.number}`, pick.company)}`,
  },
  { label: 'Planned', value: (pick) => pick.planned_minutes, format: formatNumber },
  { label: 'Actual', value: (pick) => pick.actual_minutes, format: formatNumber },
];

export function CraneCard({ crane, openBar }) {
  const { tint } = useTheme().colors.type.crane;
  const open = ({ name, filter }) =>
    openBar({ name: dotted(crane.name, name), filter: { by: 'company', crane: crane.key, ...filter } });
  return (
    <Card role="group" aria-label={crane.name}>
      <View className="gap-2 border-b border-line pb-3">
        <View className="flex-row items-center gap-3">
          <View className="h-12 w-12 items-center justify-center rounded-full" style={{ backgroundColor: tint }}>
            <TypeIcon type="crane" size={26} />
          </View>
          <Text role="heading" aria-level={2} size="heading" weight="bold" numberOfLines={2} className="flex-1">
            {crane.name}
          </Text>
          <View className="items-end">
            <Text size="title" weight="bold" maxFontSizeMultiplier={1.3}>
              {formatMin(crane.minutes)}
            </Text>
            {crane.minutes >= 60 && (
              <Text size="caption" tone="textSoft">
                {formatMinutes(crane.minutes)}
              </Text>
            )}
          </View>
        </View>
        <Text size="small" tone="textSoft">
          {basisOf(crane)}
        </Text>
      </View>
      <Pair className="gap-3 xl:gap-8">
        <ReportPart
          level={3}
          title="Minutes by company"
          csv={{ name: `${crane.name} minutes by company`, columns: COMPANY_COLUMNS, rows: crane.companies }}
          className="xl:flex-1"
        >
          <Bars groups={crane.companies} measure={MINUTES} onOpen={open} />
        </ReportPart>
        <ReportPart
          level={3}
          title="Picks"
          note="In minutes. With no actual time, the planned time counts."
          csv={{ name: `${crane.name} picks`, columns: PICK_COLUMNS, rows: crane.picks }}
          className="xl:flex-1"
        >
          <Table label={`${crane.name} picks`} columns={SHOWN_COLUMNS} rows={crane.picks} />
        </ReportPart>
      </Pair>
    </Card>
  );
}
