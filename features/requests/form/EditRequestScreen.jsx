import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isReadOnly } from '#rules/project';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useProject } from '@/store/project';
import { goBack, projectPath } from '@/utils/navigation';
import { useRequest } from '../queries';
import { useAllowedActions } from '../useAllowedActions';
import { useRequestWrites } from '../useRequestWrites';
import { valuesOf } from './formValues';
import { RequestForm } from './RequestForm';

function whyLocked(request, project) {
  if (!request) return 'There is no such booking in this project.';
  if (isReadOnly(project)) return 'This project is read-only.';
  if (request.status === 'void' || request.status === 'completed') return `It is ${request.status}.`;
  return 'Only the person who booked it, or an admin, can edit it.';
}

export function EditRequestScreen() {
  const { requestId } = useLocalSearchParams();
  const project = useProject();
  const query = useRequest(requestId);
  const actionsOn = useAllowedActions();
  const { editRequest } = useRequestWrites();
  const backTo = projectPath(project.id, `requests/${requestId}`);

  // The form keeps the copy that it opened with: nothing typed changes under the person, and the server sees what they saw.
  const [original, setOriginal] = useState(null);
  if (!original && query.data && actionsOn(query.data).includes('edit')) setOriginal(query.data);

  if (!original) {
    return (
      <TaskScreen title="Edit request" backTo={backTo}>
        <Loaded query={query}>
          {(request) => (
            <EmptyState
              icon="lock-closed-outline"
              title="This booking cannot be edited"
              text={whyLocked(request, project)}
            />
          )}
        </Loaded>
      </TaskScreen>
    );
  }
  const isRejected = original.status === 'rejected';
  return (
    <RequestForm
      title="Edit request"
      action={isRejected ? 'Resubmit' : 'Save changes'}
      backTo={backTo}
      original={original}
      opening={{
        values: valuesOf(original, project),
        note: isRejected ? `Why it was rejected: ${original.reject_reason}` : undefined,
      }}
      onSave={(fields) => editRequest(original, fields)}
      onSaved={() => goBack(backTo)}
    />
  );
}
