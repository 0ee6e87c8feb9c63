import { AccessibilityInfo, Platform, type View } from 'react-native';

/** Puts the screen reader's focus, or a browser's keyboard focus, on a control. */
export function moveFocus(control: View | null): void {
  if (!control) return;
  if (Platform.OS === 'web') control.focus();
  else AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
