import { Row } from '@/components/Row';
import { useProject } from '@/store/project';
import { useArchiving } from './useArchiving';

export function ArchiveRow() {
  const { archive, bringBack } = useArchiving();
  return useProject().archived ? (
    <Row icon="arrow-undo-outline" label="Bring this project back" onPress={bringBack} />
  ) : (
    <Row icon="archive-outline" label="Archive this project" onPress={archive} />
  );
}
