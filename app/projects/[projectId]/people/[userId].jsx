export { PersonScreen as default } from '@/features/team/directory/PersonScreen';
