export { CraneReportRoute as default } from '@/features/reports/routes';
