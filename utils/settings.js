export const settings = { url: process.env.EXPO_PUBLIC_SUPABASE_URL, key: process.env.EXPO_PUBLIC_SUPABASE_KEY };

export const missingSettings = [
  !/^https?:\/\/\S+$/.test(settings.url) && 'EXPO_PUBLIC_SUPABASE_URL',
  !settings.key && 'EXPO_PUBLIC_SUPABASE_KEY',
].filter(Boolean);
