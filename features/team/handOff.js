// Handing something to another app, and saying so where nothing else would show.
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { toast } from '@/components/Prompts';
import { shareText } from '@/utils/shareText';

export const openLink = (link) => openURL(link).catch(() => toast('This device has no app for that.'));

export async function copy(text) {
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? 'Copied.' : 'That could not be copied.');
}

export const share = (text) =>
  shareText(text).then(
    ({ copied }) => copied && toast('Copied. Paste it into a message.'),
    () => copy(text),
  );
