import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import type { Dot } from '@/features/positioning/dot';
import { useDotStart } from '@/hooks/useDot';
import { useLocate } from '@/hooks/useLocate';
import { notify } from '@/stores/noticeStore';
import { usePositionStore } from '@/stores/positionStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { corner, palette } from '@/theme/tokens';

interface LocateButtonProps {
  /** The floor on show, which the visitor is asked to confirm. */
  floorId: string;
  onLocated: (dot: Dot) => void;
}

/** The only control that asks for the location permission. It goes once that is refused for good. */
export function LocateButton({ floorId, onLocated }: LocateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const located = useDotStart() !== null;
  const denied = usePositionStore((state) => state.permission === 'denied');
  const canAsk = usePositionStore((state) => state.canAsk);
  const { seeking, locate } = useLocate(floorId, onLocated);

  useEffect(() => {
    if (!denied || usePreferencesStore.getState().positionHintShown) return;
    usePreferencesStore.setState({ positionHintShown: true });
    notify(t('journey.locate.deniedHint'));
  }, [denied, t]);

  if (denied && !canAsk) return null;
  return (
    <View>
      <GlyphButton
        floating
        icon={located ? LocateFixed : Locate}
        colour={located ? 'info' : 'ink'}
        label={t(seeking ? 'journey.locate.seeking' : 'journey.locate.action')}
        onPress={() => void locate()}
      />
      {seeking && <ActivityIndicator aria-hidden color={palette.info} style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    inset: 0,
    borderRadius: corner.pill,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
});
