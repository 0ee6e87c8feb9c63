import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BuildingPicker } from '@/components/map/BuildingPicker';
import { FloorCanvas } from '@/components/map/FloorCanvas';
import { LevelPicker } from '@/components/map/LevelPicker';
import { LocateButton } from '@/components/position/LocateButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import type { PlanTap } from '@/features/floor-plan/hitTest';
import { labelEndpoint } from '@/features/journey/endpoints';
import { neighbourhood } from '@/features/journey/routeViews';
import { floorsById } from '@/features/venue-index/lookups';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDot } from '@/hooks/useDot';
import { useShownFloor } from '@/hooks/useShownFloor';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';
import type { Endpoint, FloorPoint } from '@/types/route';

interface MapPickProps {
  /** A start can also be the visitor's position. */
  forStart: boolean;
  /** Where to open, if not on the floor that the Map shows. */
  near: FloorPoint | null;
  onPick: (endpoint: Endpoint) => void;
}

/** A tap picks the space under it, or else that very spot. */
export function MapPick({ forStart, near, onPick }: MapPickProps): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const mapFloor = useShownFloor();
  const [chosenId, setFloorId] = useState(near?.floorId ?? mapFloor.id);
  const [centre, setCentre] = useState(near?.point);
  const dot = useDot();
  const floorId = floorsById(map).has(chosenId) ? chosenId : mapFloor.id;
  const [picked, setPicked] = useState<Endpoint | null>(null);
  const place = labelEndpoint(map, picked, t, 'start');
  useAnnouncement(place && t('journey.spokenPlace', { ...place }));

  function takeTap({ point, spaceId, floorId: otherBuilding }: PlanTap): void {
    if (otherBuilding !== null) setFloorId(otherBuilding);
    else
      setPicked(spaceId === null ? { kind: 'spot', floorId, point } : { kind: 'space', spaceId });
  }

  function takeDot({ floorId: dotFloorId, point }: FloorPoint): void {
    setFloorId(dotFloorId);
    setCentre(point);
    setPicked({ kind: 'position', floorId: dotFloorId, point });
  }

  return (
    <>
      <View style={styles.map}>
        <FloorCanvas
          floorId={floorId}
          selectedSpaceId={picked?.kind === 'space' ? picked.spaceId : null}
          pin={picked?.kind === 'spot' ? picked : null}
          dot={dot}
          focus={centre && { key: JSON.stringify(centre), points: neighbourhood(centre) }}
          onTap={takeTap}
          trailing={forStart && <LocateButton floorId={floorId} onLocated={takeDot} />}
          leading={(room) => <LevelPicker room={room} floorId={floorId} onChange={setFloorId} />}
        />
        <View style={styles.buildings}>
          <BuildingPicker floorId={floorId} onChange={setFloorId} />
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.place}>
          <Txt variant="strong" numberOfLines={2}>
            {place?.name ?? t('journey.picker.tapMap')}
          </Txt>
          {place && (
            <Txt variant="small" colour="inkSoft">
              {place.detail}
            </Txt>
          )}
        </View>
        <ActionButton
          label={t('journey.picker.confirm')}
          disabled={!place}
          onPress={() => picked && onPick(picked)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  buildings: { position: 'absolute', top: gap.sm, left: gap.sm },
  footer: { gap: gap.xs, paddingHorizontal: gap.gutter, paddingVertical: gap.sm },
  place: { minHeight: 42, justifyContent: 'center' },
});
