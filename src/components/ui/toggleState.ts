import { Platform, type AccessibilityProps } from 'react-native';

/** Role and state of a button that is on or off. Phones call that selected; browsers, pressed. */
export function toggleState(on: boolean): AccessibilityProps & { 'aria-pressed'?: boolean } {
  return { role: 'button', [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on };
}
