export { EnterProject as default } from '@/features/shell/EnterProject';
