import { useQuery } from '@tanstack/react-query';
import { Refusal } from '#rules/failures';
import { nextTurn } from '@/features/export/nextTurn';
import { useProject, useProjectMutation } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';
import { readRows } from './reading/readImport';
import { kindNamedBy } from './reading/rowReaders';
import { verdictsOf } from './verdicts';

const JOBS_SHOWN = 5;
const NAMED_IN_FILES = ['gates', 'equipment', 'features'];

async function confirm(job) {
  const { job: ended, refusal } = await api.rpc('confirm_import', { project_id: job.project_id, job_id: job.id });
  if (refusal) throw new Refusal(refusal.status, refusal.key, refusal.details);
  return ended;
}

/** Reads this file's rows under these answers and has the server check them. Gives `{ job, missing, lines }`. */
export function useImportCheck({ kind, file, answers, reading, enabled }) {
  const { id, time_zone } = useProject();
  return useQuery(
    projectQuery(id, ['importCheck', kind, file.id, time_zone, answers], {
      watches: NAMED_IN_FILES.map((topic) => ({ topic })),
      fleeting: true,
      enabled,
      async queryFn() {
        const read = await readRows(reading, nextTurn);
        const { job, missing, ...checked } = await api.invoke('check-import', {
          project_id: id,
          kind,
          file_name: file.name,
          rows: read.rows.map(({ row, fields }) => ({ row, fields })),
          unread_rows: read.errors.length,
        });
        return { job, missing, lines: verdictsOf(read, checked) };
      },
    }),
  );
}

export const useConfirmImport = () => useProjectMutation(confirm);

/** Adds `{ list, name }` entries to the site, each list as an import of its own. */
export function useAddMissing(file) {
  return useProjectMutation(async (missing, project) => {
    for (const kind of new Set(missing.map(({ list }) => list))) {
      const rows = missing
        .filter(({ list }) => list === kind)
        .map(({ name }, index) => ({ row: index + 1, fields: { name, kind: kindNamedBy(name) } }));
      const { job, errors } = await api.invoke('check-import', {
        project_id: project.id,
        kind,
        file_name: file.name,
        rows,
      });
      await confirm(job);
      if (errors.length > 0) throw new Refusal(422, 'invalid', { field: 'name', message: errors[0].reason });
    }
  });
}

export function useRecentImports() {
  const { id } = useProject();
  const ended = (db) => db.from('import_jobs').select().eq('project_id', id).neq('status', 'preview');
  return useQuery(
    projectQuery(id, ['imports'], {
      watches: [{ topic: 'imports' }],
      queryFn: () => api.run((db) => ended(db).order('created_at', { ascending: false }).limit(JOBS_SHOWN)),
    }),
  );
}
