import { router } from 'expo-router';
import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { Page } from '@/components/shell/Page';
import { SectionScreen } from '@/components/shell/SectionScreen';
import { UNIT_SYSTEM_LABELS } from '@/constants/labels';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useDestinations } from '@/features/shell/destinations';
import { useProject } from '@/store/project';
import { formatTimeRange, zoneCity } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { ArchiveRow } from './ArchiveRow';
import { FirstSteps } from './FirstSteps';
import { LIST_WORDS } from './listWords';
import { useSite } from './site';

export const SetupScreen = adminsOnly(function Setup() {
  const project = useProject();
  const site = useSite();
  const others = useDestinations('setup');
  const open = (screen) => () => router.push(projectPath(project.id, `setup/${screen}`));
  const inService = (list) => site[list].filter((item) => item.active).length;

  return (
    <SectionScreen title="Site setup" subtitle={project.name} backTo={projectPath(project.id, 'more')}>
      <Page>
        <FirstSteps />
        <RowGroup title="Project">
          <Row icon="business-outline" label="Name" value={project.name} onPress={open('details')} />
          <Row icon="globe-outline" label="Time zone" value={zoneCity(project.time_zone)} onPress={open('details')} />
          <Row
            icon="sunny-outline"
            label="Work hours"
            value={formatTimeRange(project.work_start, project.work_end)}
            onPress={open('details')}
          />
          <Row
            icon="barbell-outline"
            label="Units"
            value={UNIT_SYSTEM_LABELS[project.units]}
            onPress={open('details')}
          />
        </RowGroup>
        <RowGroup title="What can be booked">
          {Object.entries(LIST_WORDS).map(([list, { icon, title }]) => (
            <Row
              key={list}
              icon={icon}
              label={title}
              value={inService(list)}
              placeholder="None yet"
              onPress={open(list)}
            />
          ))}
        </RowGroup>
        <RowGroup title="People and records">
          {others.map(({ label, icon, href }) => (
            <Row key={href} icon={`${icon}-outline`} label={label} onPress={() => router.push(href)} />
          ))}
        </RowGroup>
        <RowGroup title="When the job is done">
          <ArchiveRow />
        </RowGroup>
      </Page>
    </SectionScreen>
  );
});
