export { OpenCalendar as default } from '@/features/calendar/OpenCalendar';
