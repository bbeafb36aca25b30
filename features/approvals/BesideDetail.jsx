import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/components/useLayout';
import { DetailPanel } from '@/features/calendar/DetailPanel';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';

/** Calls its child with `cardFor(request)`, a card's props that open the request: beside the list where there is room. */
export function BesideDetail({ children }) {
  const project = useProject();
  const { roomy } = useLayout();
  const [chosenId, setChosenId] = useState(null);
  const openId = roomy ? chosenId : null;
  const openPage = (id) => router.push(projectPath(project.id, `requests/${id}`));
  const onOpen = ({ id }) => (roomy ? setChosenId(id) : openPage(id));

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children((request) => ({ request, onOpen, isOpen: request.id === openId }))}</View>
      {openId && <DetailPanel requestId={openId} onExpand={() => openPage(openId)} onClose={() => setChosenId(null)} />}
    </View>
  );
}
