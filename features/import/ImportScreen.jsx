import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IMPORT_KINDS } from '#rules/importRows';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { countOf } from '@/utils/format';
import { goToSection, projectPath } from '@/utils/navigation';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { KINDS } from './kinds';
import { pickFile } from './pickFile';

function ImportDone({ job, backTo, onRestart }) {
  const { counted, afterwards, next } = KINDS[job.kind];
  const skipped = job.row_count - job.error_rows - job.saved_rows;
  const footer = (
    <>
      <Button main label={next.label} onPress={() => goToSection(projectPath(job.project_id, next.screen))} />
      <Button look="soft" label="Import another file" onPress={onRestart} />
    </>
  );
  return (
    <TaskScreen title="Import" backTo={backTo} footer={footer}>
      <Page>
        <EmptyState
          icon="checkmark-done"
          title={`${counted(job.saved_rows)} added`}
          text={job.saved_rows > 0 && afterwards}
        />
        {skipped > 0 && <Banner text={`${countOf(skipped, 'row')} skipped as already here.`} />}
        {job.error_rows > 0 && (
          <Banner
            kind="warning"
            title={`${countOf(job.error_rows, 'row')} left out for errors`}
            text="Mend the file and import it again. Only the mended rows will be added."
          />
        )}
      </Page>
    </TaskScreen>
  );
}

export const ImportScreen = adminsOnly(function Import() {
  const backTo = projectPath(useProject().id, 'site-setup');
  const linked = useLocalSearchParams().kind;
  const [kind, setKind] = useState(IMPORT_KINDS.includes(linked) ? linked : 'requests');
  const [{ file, job }, setStep] = useState({});
  const restart = () => setStep({});

  const opening = useMutation({
    async mutationFn() {
      const picked = await pickFile();
      if (picked) setStep({ file: picked });
    },
  });
  const picking = { pick: () => opening.mutate(), busy: opening.isPending, error: opening.error };

  if (job) return <ImportDone job={job} backTo={backTo} onRestart={restart} />;
  if (!file) return <ImportStart {...{ kind, backTo, picking }} onKind={setKind} />;
  return (
    <ImportPreview
      key={file.id}
      {...{ kind, file, backTo, picking }}
      onRestart={restart}
      onSaved={(saved) => setStep({ job: saved })}
    />
  );
});
