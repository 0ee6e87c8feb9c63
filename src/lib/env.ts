const setting = (value: string | undefined): string | null => value?.trim() || null;

// Expo inlines only the dotted form of each variable, when it bundles.
export const env = {
  supabaseUrl: setting(process.env.EXPO_PUBLIC_SUPABASE_URL),
  supabaseAnonKey: setting(process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY),
  /** Where the web build is served. Phones share links to it, which open without the app. */
  webUrl: setting(process.env.EXPO_PUBLIC_WEB_URL),
};
