import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildingsById,
  floorsByBuilding,
  floorsById,
  groundFloor,
} from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';

import { ChoiceButton } from './ChoiceButton';

interface BuildingPickerProps {
  floorId: string;
  /** Gets the ground floor of the chosen building. */
  onChange: (floorId: string) => void;
}

/** Shows nothing in a location of one building. */
export function BuildingPicker({ floorId, onChange }: BuildingPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const map = useVenueMap();
  const buildings = map.buildings.filter(({ id }) => floorsByBuilding(map).has(id));
  const floor = floorsById(map).get(floorId);
  const current = floor && buildingsById(map).get(floor.buildingId);
  if (!current || buildings.length < 2) return null;
  return (
    <ChoiceButton
      icon={Building}
      label={current.name}
      spokenLabel={t('map.changeBuilding', { building: current.name })}
      title={t('map.buildings')}
      choices={buildings.map(({ id, name }) => ({ id, label: name }))}
      chosenId={current.id}
      onChoose={(id) => onChange(groundFloor(map, id)!.id)}
    />
  );
}
