import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { FLOATING } from '@/theme/plan';
import { corner } from '@/theme/tokens';

interface PlanToolsProps {
  /** Lays the buttons side by side, where the map is low. */
  inRow: boolean;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function PlanTools({ inRow, onZoom, onFit }: PlanToolsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.tools, inRow && styles.row]}>
      <GlyphButton icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(2)} />
      <GlyphButton icon={Minus} label={t('map.zoomOut')} onPress={() => onZoom(0.5)} />
      <GlyphButton icon={Scan} label={t('map.fit')} onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { borderRadius: corner.control, ...FLOATING },
  row: { flexDirection: 'row' },
});
