export { ScreenStack as default } from '@/components/shell/ScreenStack';

// A link to a section opens it on top of More, so that Back has the same way out as it has from inside the app.
export const unstable_settings = { anchor: 'more' };
