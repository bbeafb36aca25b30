export { ProjectLayout as default } from '@/features/shell/ProjectLayout';
