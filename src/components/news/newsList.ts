import { gap } from '@/theme/tokens';

/** What the lists of News and Saved have in common. */
export const NEWS_LIST = {
  // Otherwise new items arrive above the top of the screen.
  maintainVisibleContentPosition: { disabled: true },
  // The phones' default. The web's is twice that, which is slower to open.
  drawDistance: 250,
  contentContainerStyle: { flexGrow: 1, paddingBottom: gap.gutter },
};
