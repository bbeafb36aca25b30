import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { MOST_ROWS } from '#rules/importRows';
import { isReadOnly } from '#rules/project';
import { Badge } from '@/components/Badge';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact, IconDisc } from '@/components/Fact';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { countOf, dotted, formatMoment } from '@/utils/format';
import { shareFile } from '@/utils/shareFile';
import { KINDS } from './kinds';
import { useRecentImports } from './queries';
import { LARGEST_FILE_MB } from './reading/openFile';
import { templateFile } from './template';

function KindChoice({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="What to import" className="flex-row flex-wrap gap-2">
      {Object.entries(KINDS).map(([kind, { title, icon }]) => (
        <Touch
          key={kind}
          role="radio"
          aria-checked={kind === value}
          aria-label={title}
          onPress={() => onChange(kind)}
          className={`min-h-20 min-w-24 grow items-center justify-center gap-1 rounded-lg p-2 md:flex-1 ${kind === value ? 'bg-strong' : 'bg-fill'}`}
        >
          <Icon name={icon} size={24} tone={kind === value ? 'onStrong' : 'text'} />
          <Text size="small" weight="semibold" tone={kind === value ? 'onStrong' : 'text'} className="text-center">
            {title}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

function RecentImports() {
  const zone = useProject().time_zone;
  const jobs = useRecentImports().data;
  if (!jobs?.length) return null;
  const outcomeOf = ({ kind, status, saved_rows, error_rows }) =>
    status === 'done'
      ? dotted(`${KINDS[kind].counted(saved_rows)} added`, error_rows > 0 && countOf(error_rows, 'error'))
      : 'Failed, and nothing was saved';
  return (
    <Card title="Recent imports">
      {jobs.map((job) => (
        <Fact
          key={job.id}
          icon={KINDS[job.kind].icon}
          label={dotted(job.file_name, formatMoment(job.created_at, zone))}
          value={outcomeOf(job)}
        />
      ))}
    </Card>
  );
}

function Integrations() {
  return (
    <Card className="flex-row">
      <IconDisc icon="extension-puzzle-outline" />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text weight="semibold">Integrations</Text>
          <Badge label="Coming soon" />
        </View>
        <Text size="small" tone="textSoft">
          Site setup and delivery logs, straight from the systems that you already use.
        </Text>
      </View>
    </Card>
  );
}

export function ImportStart({ kind, onKind, backTo, picking }) {
  const project = useProject();
  const site = useSite();
  const online = useIsOnline();
  const template = useMutation({ mutationFn: async () => shareFile(await templateFile(kind, project, site)) });
  const locked = isReadOnly(project) && { key: project.archived ? 'archived' : 'plan_expired' };

  const footer = (
    <>
      <FailureBanner error={locked || picking.error} />
      <Button
        main
        icon="folder-open-outline"
        label="Choose a file"
        disabled={Boolean(locked)}
        busy={picking.busy}
        onPress={picking.pick}
      />
    </>
  );
  return (
    <TaskScreen title="Import" backTo={backTo} footer={footer}>
      <Page>
        {!online && <Banner kind="warning" icon="cloud-offline-outline" text="Importing needs a connection." />}
        <Card title="What is in your sheet?">
          <KindChoice value={kind} onChange={onKind} />
          <Text tone="textSoft">{KINDS[kind].about}</Text>
          <Button
            look="tint"
            icon="download-outline"
            label="Download the template"
            busy={template.isPending}
            onPress={() => template.mutate()}
          />
          <FailureBanner error={template.error} />
          <Text size="small" tone="textSoft">
            Your own sheet works too: xlsx or CSV, up to {MOST_ROWS.toLocaleString()} rows and {LARGEST_FILE_MB} MB. You
            see every row before anything is saved.
          </Text>
        </Card>
        <RecentImports />
        <Integrations />
      </Page>
    </TaskScreen>
  );
}
