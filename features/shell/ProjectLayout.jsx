import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useLastProjectId, useProjects } from '@/features/projects/queries';
import { useSiteLists } from '@/features/setup/queries';
import { SiteContext, describeSite } from '@/features/setup/site';
import { ProjectSync } from '@/features/sync/ProjectSync';
import { ProjectContext } from '@/store/project';
import { useFeedPolling } from '@/store/useFeedPolling';
import { useUserScope } from '@/store/UserScope';
import { NotFoundScreen } from './NotFoundScreen';
import { ProjectFrame } from './ProjectFrame';

function Opening({ title, query }) {
  return (
    <TaskScreen title={title} backTo="/projects">
      <Loaded query={{ ...query, data: undefined }} />
    </TaskScreen>
  );
}

export function OpenProject({ project }) {
  const { feed } = useUserScope();
  // While rendering, because the cursor must be set before the first read starts.
  useState(() => feed.begin(project.id, project.revision));
  useFeedPolling(project.id);

  const [, rememberProject] = useLastProjectId();
  useEffect(() => {
    rememberProject(project.id);
  }, [rememberProject, project.id]);

  const lists = useSiteLists(project.id);
  const site = useMemo(() => lists.data && describeSite(lists.data), [lists.data]);
  if (!site) return <Opening title={project.name} query={lists} />;
  return (
    <ProjectContext value={project}>
      <SiteContext value={site}>
        <ProjectFrame />
        <ProjectSync />
      </SiteContext>
    </ProjectContext>
  );
}

/** Gives every screen below it the project that the address names, with its lists, and keeps them current. */
export function ProjectLayout() {
  const { projectId } = useLocalSearchParams();
  const projects = useProjects();
  const project = projects.data?.find(({ id }) => id === projectId);

  if (project) return <OpenProject key={project.id} project={project} />;
  if (!projects.data || (projects.isFetching && !projects.isFetchedAfterMount))
    return <Opening title="Project" query={projects} />;
  return (
    <NotFoundScreen
      title="You are not on this project"
      text="Ask one of its admins to invite you. Invitations show under your projects."
    />
  );
}
