import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { RequestDetail } from '@/features/requests/detail/RequestDetail';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';

/** Calls its child with `cardFor(request)`, a card's props that open the request: beside the list where there is room. */
export function BesideDetail({ children }) {
  const project = useProject();
  const { roomy } = useLayout();
  const [chosenId, setChosenId] = useState(null);
  const openId = roomy ? chosenId : null;
  const onOpen = ({ id }) => (roomy ? setChosenId(id) : router.push(projectPath(project.id, `requests/${id}`)));

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children((request) => ({ request, onOpen, isOpen: request.id === openId }))}</View>
      {openId && (
        <View role="complementary" aria-label="Request" className="w-[400px] border-l border-line">
          <View className="flex-row items-center justify-between border-b border-line bg-card py-2 pl-4 pr-3">
            <Text weight="semibold">Request</Text>
            <IconButton label="Close the request" icon="close" onPress={() => setChosenId(null)} />
          </View>
          <RequestDetail key={openId} requestId={openId} />
        </View>
      )}
    </View>
  );
}
