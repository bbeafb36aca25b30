// Large screens that are of no use without a connection.
export { ExportScreen } from '@/features/export/ExportScreen';
export { ImportScreen } from '@/features/import/ImportScreen';
export { NewProjectScreen } from '@/features/projects/NewProjectScreen';
export { ProjectDetailsScreen } from '@/features/setup/ProjectDetailsScreen';
