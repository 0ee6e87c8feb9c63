import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import { floorsByBuilding, floorsById } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { corner, elevation, gap, palette, TOUCH_TARGET } from '@/theme/tokens';

import { ChoiceButton } from './ChoiceButton';
import type { Choice } from './ChoiceList';
import { MatchCount } from './MatchCount';

interface LevelPickerProps {
  floorId: string;
  onChange: (floorId: string) => void;
  /** Matches by floor id. */
  counts?: ReadonlyMap<string, number>;
  /** The height of the map beside it. On a low map it folds into one button. */
  room?: number;
}

/** Half a row shows that the list scrolls. */
const MOST_ROWS = 5.5;
const FEWEST_ROWS = 3.5;
const SHARE_OF_MAP = 0.65;

/** The building's floors, highest first. */
export function LevelPicker({
  floorId,
  onChange,
  counts,
  room = Infinity,
}: LevelPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const map = useVenueMap();
  const current = floorsById(map).get(floorId);
  if (!current) return null;

  const choices = floorsByBuilding(map)
    .get(current.buildingId)!
    .map(({ id, label }) => {
      const count = counts?.get(id);
      const spokenLabel = count ? t('map.floorWithMatches', { floor: label, total: count }) : label;
      return { id, label, count, spokenLabel };
    });
  const list = { title: t('map.floors'), choices, chosenId: floorId, onChoose: onChange };
  const rows = Math.min(Math.floor((room * SHARE_OF_MAP) / TOUCH_TARGET - 0.5) + 0.5, MOST_ROWS);
  if (rows >= Math.min(FEWEST_ROWS, choices.length)) return <LevelColumn {...list} rows={rows} />;
  return (
    <ChoiceButton
      {...list}
      label={current.label}
      spokenLabel={t('map.changeFloor', { floor: current.label })}
      maxWidth={104}
    />
  );
}

interface LevelColumnProps {
  title: string;
  choices: Choice[];
  chosenId: string;
  onChoose: (id: string) => void;
  rows: number;
}

function LevelColumn({ title, choices, chosenId, onChoose, rows }: LevelColumnProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const height = (choices.length <= Math.ceil(rows) ? choices.length : rows) * TOUCH_TARGET;
  const index = choices.findIndex(({ id }) => id === chosenId);
  const y = Math.max((index + 0.5) * TOUCH_TARGET - height / 2, 0);
  useEffect(() => {
    scroller.current?.scrollTo({ y, animated: false });
  }, [y]);

  return (
    <View role="group" aria-label={title} style={styles.column}>
      <ScrollView
        ref={scroller}
        style={[styles.scroller, { height }]}
        showsVerticalScrollIndicator={false}
        // Android cannot scroll until the rows are laid out.
        onContentSizeChange={() => scroller.current?.scrollTo({ y, animated: false })}
      >
        {choices.map(({ id, label, spokenLabel, count }) => (
          <Pressable
            key={id}
            {...toggleState(id === chosenId)}
            aria-label={spokenLabel}
            onPress={() => onChoose(id)}
            style={({ pressed }) => [
              styles.level,
              pressed && styles.pressed,
              id === chosenId && styles.chosen,
            ]}
          >
            <Txt
              variant="label"
              colour={id === chosenId ? 'surface' : 'ink'}
              numberOfLines={1}
              maxFontSizeMultiplier={2}
              style={styles.label}
            >
              {label}
            </Txt>
            <MatchCount count={count} />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    maxWidth: 148,
    borderRadius: corner.control,
    backgroundColor: palette.surface,
    ...elevation.low,
  },
  scroller: { flexGrow: 0, borderRadius: corner.control },
  level: {
    height: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xxs,
    paddingHorizontal: 10,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: palette.divider },
  chosen: { backgroundColor: palette.ink },
});
