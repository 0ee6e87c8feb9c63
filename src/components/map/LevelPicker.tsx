import Layers from 'lucide-react-native/icons/layers';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import { floorsByBuilding, floorsById } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { FLOATING } from '@/theme/plan';
import { corner, gap, palette, TOUCH_TARGET } from '@/theme/tokens';

import { ChoiceButton } from './ChoiceButton';
import { ChoiceList, type Choice } from './ChoiceList';
import { MatchCount } from './MatchCount';

interface LevelPickerProps {
  floorId: string;
  onChange: (floorId: string) => void;
  /** Matches by floor id. */
  counts?: ReadonlyMap<string, number>;
  /** The height of the map beside it. On a low map it folds into one button. */
  room?: number;
}

const MOST_ROWS = 6;
const FEWEST_ROWS = 4;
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
  const rows = Math.min(Math.floor((room * SHARE_OF_MAP) / TOUCH_TARGET), MOST_ROWS);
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

/** When the floors do not fit they scroll, and the top row opens the whole list. */
function LevelColumn({ rows, ...list }: LevelColumnProps): ReactElement {
  const { title, choices, chosenId, onChoose } = list;
  const { t } = useTranslation();
  const [listed, setListed] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const scrolls = choices.length > rows;
  const height = (scrolls ? rows - 1 : choices.length) * TOUCH_TARGET;
  const index = choices.findIndex(({ id }) => id === chosenId);
  const y = scrolls ? Math.max(index - Math.floor((rows - 1) / 2), 0) * TOUCH_TARGET : 0;
  useEffect(() => {
    if (scrolls) scroller.current?.scrollTo({ y, animated: false });
  }, [scrolls, y]);

  return (
    <View role="group" aria-label={title} style={styles.column}>
      {scrolls && (
        <View style={styles.all}>
          <GlyphButton
            icon={Layers}
            label={t('map.allFloors', { total: choices.length })}
            onPress={() => setListed(true)}
          />
        </View>
      )}
      {listed && <ChoiceList {...list} onClose={() => setListed(false)} />}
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
    ...FLOATING,
  },
  all: { alignItems: 'center', borderBottomWidth: 1, borderColor: palette.divider },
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
