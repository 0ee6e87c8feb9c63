import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

jest.mock('@/lib/env', () => ({
  env: { supabaseUrl: 'https://supabase.invalid', supabaseAnonKey: null },
}));

test.each(['/', '/go?location=sample-campus'])(
  'with a URL and no key, %s names the missing setting and shows no sample',
  async (url) => {
    await renderApp(url);
    expect(await screen.findByText(/EXPO_PUBLIC_SUPABASE_ANON_KEY is missing/)).toBeOnTheScreen();
    expect(screen.queryByText(/Alderbrook/)).toBeNull();
  },
);
