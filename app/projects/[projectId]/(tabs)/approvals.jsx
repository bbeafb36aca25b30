export { ApprovalsTab as default } from '@/features/approvals/ApprovalsTab';
