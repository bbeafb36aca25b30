// Both in one chunk: the web build puts whatever two chunks share into its first load.
export { CraneReportScreen } from './CraneReportScreen';
export { ReportsScreen } from './ReportsScreen';
