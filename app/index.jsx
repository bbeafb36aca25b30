export { OpenLastProject as default } from '@/features/projects/OpenLastProject';
