import { useQuery } from '@tanstack/react-query';
import { useProject } from '@/store/project';
import { projectQuery } from '@/store/queries';
import { api } from '@/utils/supabase';

/** The company names in use on the project, the most used first. They are read only while `wanted`. */
export function useCompanies(wanted) {
  const { id } = useProject();
  const companies = useQuery(
    projectQuery(id, ['companyNames'], {
      watches: [{ topic: 'people' }, { topic: 'invitations' }, { topic: 'requests' }],
      keep: true,
      enabled: wanted,
      queryFn: () => api.rpc('list_companies', { project_id: id }),
    }),
  );
  return companies.data ?? [];
}
