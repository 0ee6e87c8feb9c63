import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ControlRow, type RowCaption } from '@/components/ui/ControlRow';
import { Glyph } from '@/components/ui/Glyph';
import { palette } from '@/theme/tokens';

interface CommandRowProps extends RowCaption {
  /** Shows where the row leads. */
  endIcon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CommandRow({
  endIcon,
  busy = false,
  disabled = false,
  ...row
}: CommandRowProps): ReactElement {
  return (
    <ControlRow {...row} role="button" aria-busy={busy} disabled={disabled || busy}>
      {busy && <ActivityIndicator aria-hidden color={palette.inkSoft} />}
      {endIcon && !disabled && <Glyph icon={endIcon} colour="inkSoft" />}
    </ControlRow>
  );
}
