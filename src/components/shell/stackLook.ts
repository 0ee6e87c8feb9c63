import { palette } from '@/theme/tokens';

export const STACK_LOOK = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.surface },
};
