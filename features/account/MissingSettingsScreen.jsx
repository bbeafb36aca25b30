import { Banner } from '@/components/Banner';
import { missingSettings } from '@/utils/settings';
import { WelcomeFrame } from './WelcomeFrame';

export function MissingSettingsScreen() {
  return (
    <WelcomeFrame
      title="Settings are missing"
      text="This build does not know which Supabase project to use. Set these, then build it again."
    >
      {missingSettings.map((name) => (
        <Banner key={name} kind="warning" icon="key" title={name} />
      ))}
    </WelcomeFrame>
  );
}
