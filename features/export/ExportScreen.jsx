import { useState } from 'react';
import { View } from 'react-native';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { ChoiceCard } from '@/components/ChoiceCard';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { PickerRow } from '@/components/form/PickerRow';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { UNIT_SYSTEM_LABELS } from '@/constants/labels';
import { useProjects } from '@/features/projects/queries';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';
import { useIsOnline } from '@/utils/connection';
import { zoneCity } from '@/utils/format';
import { goBack, projectPath } from '@/utils/navigation';
import { ExportProgress, ExportResult } from './ExportOutcome';
import { LARGEST_ZIP_MB } from './photoZips';
import { useExport } from './useExport';

const FORMATS = {
  spreadsheet: {
    icon: 'grid-outline',
    label: 'Spreadsheet',
    text: 'Everything in one Excel workbook. Photos are listed, not included.',
  },
  zip: {
    icon: 'images-outline',
    label: 'Zip with photos',
    text: `CSV files, and a folder of photos for each booking. Photos come in zips of up to ${LARGEST_ZIP_MB} MB.`,
  },
};

function Choices({ projects, project, onProject, format, onFormat }) {
  const options = projects.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    detail: archived ? 'Archived' : '',
  }));
  return (
    <>
      {!useIsOnline() && <Banner kind="warning" icon="cloud-offline-outline" text="Exporting needs a connection." />}
      <RowGroup>
        <PickerRow
          icon="business-outline"
          label="Project"
          searchLabel="Search projects"
          options={options}
          value={project.id}
          onChange={onProject}
        />
      </RowGroup>
      <View role="radiogroup" aria-label="Format" className="gap-2">
        {Object.entries(FORMATS).map(([value, words]) => (
          <ChoiceCard key={value} {...words} chosen={value === format} onPress={() => onFormat(value)} />
        ))}
      </View>
      <Card title="An archive that stands alone">
        <Fact icon="calendar-outline" label="The record" value="Bookings, history, comments and photos" />
        <Fact icon="construct-outline" label="The site" value="People, gates, equipment, features and closures" />
        <Fact
          icon="globe-outline"
          label="Times and units"
          value={`${zoneCity(project.time_zone)} time, ${UNIT_SYSTEM_LABELS[project.units]}`}
        />
      </Card>
    </>
  );
}

export function ExportScreen() {
  const open = useProject();
  const user = useUser();
  const projects = (useProjects().data ?? []).filter(({ role, owner_id }) => role === 'admin' || owner_id === user.id);
  const [projectId, setProjectId] = useState(open.id);
  const [format, setFormat] = useState('spreadsheet');
  const { progress, result, error, start, reset, handOver } = useExport();
  const project = projects.find(({ id }) => id === projectId);
  const backTo = projectPath(open.id, 'more');

  if (!project) {
    return (
      <TaskScreen title="Admins only" backTo={backTo}>
        <EmptyState
          icon="lock-closed-outline"
          title="This is for the project's admins"
          text="Ask one of them, or the project's owner, for an export."
        />
      </TaskScreen>
    );
  }

  const footer = (
    <>
      <FailureBanner error={error} />
      {progress && <Button main look="soft" label="Cancel" onPress={reset} />}
      {result && <Button main label="Done" onPress={() => goBack(backTo)} />}
      {result && <Button look="soft" label="Make another" onPress={reset} />}
      {!progress && !result && (
        <Button main icon="download-outline" label="Export" onPress={() => start(project, format)} />
      )}
    </>
  );
  return (
    <TaskScreen title="Export" backTo={backTo} footer={footer}>
      <Page>
        {progress && <ExportProgress project={project} progress={progress} />}
        {result && <ExportResult result={result} onHandOver={handOver} />}
        {!progress && !result && (
          <Choices {...{ projects, project, format }} onProject={setProjectId} onFormat={setFormat} />
        )}
      </Page>
    </TaskScreen>
  );
}
