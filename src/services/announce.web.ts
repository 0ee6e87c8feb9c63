const KEPT_MS = 7000;

// react-native-web's announceForAccessibility does nothing, so the page gets a live region.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

/** Has the screen reader say `text` after whatever it is saying now. */
export function announce(text: string): void {
  const line = document.createElement('p');
  line.textContent = text;
  region.appendChild(line);
  setTimeout(() => line.remove(), KEPT_MS);
}
