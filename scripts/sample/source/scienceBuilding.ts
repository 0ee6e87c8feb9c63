import type { BuildingPlan, Corridor, FloorPlan } from '../draw/blueprint';
import { eastLink } from './mainBuilding';
import {
  common,
  desk,
  entrance,
  food,
  known,
  landmark,
  meeting,
  restrooms,
  room,
  security,
  service,
} from './rooms';

// prettier-ignore
const spine: Corridor = {
  path: [[60, -38], [50, -14], [50, 14], [60, 38]],
  width: 3,
  bays: {
    southStairs: [0, 'left', 9, { to: 4 }],
    southWest: [0, 'left', 9, { from: 4 }],
    southEast: [0, 'right', 11],
    coreSouth: [1, 'left', 9, { to: 9 }],
    lift: [1, 'left', 3.5, { from: 9, to: 12.5 }],
    stairs: [1, 'left', 9, { from: 15.5, to: 19.5 }],
    coreNorth: [1, 'left', 9, { from: 19.5 }],
    east: [1, 'right', 11],
    northWest: [2, 'left', 9],
    northEast: [2, 'right', 11],
  },
};

const shafts = { southStairs: 'stairs', lift: 'lift', stairs: 'stairs' } as const;

/** The lift lobby, and the service riser behind the lift. */
const lobby: Partial<FloorPlan> = {
  passages: [eastLink(39.5, 50)],
  obstacles: [{ from: [39.5, -5], to: [45, -1.5] }],
};

const level0: FloorPlan = {
  bays: {
    ...shafts,
    southWest: [
      desk('Science Reception', 3),
      security('Safety Office', 2),
      service('Lab Stores', 2),
      room('Goods In', 1.5),
    ],
    southEast: [
      room('Makerspace', 3, landmark('makerspace', 'Fab Lab')),
      room('Tool Store', 0.8),
      room('Machine Shop', 1.6),
    ],
    coreSouth: [service('Showers'), restrooms(1.5)],
    coreNorth: [food('Elements Deli', 1, landmark('deli'))],
    east: [room('Discovery Theatre', 1, landmark('discovery-theatre'))],
    northWest: [
      common('Geology Museum', 2),
      room('Fossil Store', 0.7),
      room('Map Room'),
      service('Cycle Store'),
    ],
    northEast: [room('Materials Lab'), room('Wind Tunnel', 0.5), room('Fluids Lab', 1.4)],
  },
  ...lobby,
  spots: [{ ...entrance('science-entrance', 'Science Entrance'), at: [60, -38] }],
};

const level1: FloorPlan = {
  bays: {
    ...shafts,
    southWest: [
      room('Prep Room', 2),
      room('Balance Room'),
      room('Cold Room'),
      room('Microscopy Suite', 2),
    ],
    southEast: [room('Biology Lab 1', 1.2), room('Growth Room', 0.45), room('Biology Lab 2')],
    coreSouth: [service('Lockers'), restrooms(1.5)],
    coreNorth: [common('Study Hub', 1, landmark('study-hub'))],
    east: [
      room('Chemical Store', 0.7),
      room('Chemistry Lab', 3, landmark('chemistry-lab')),
      room('Instrument Room'),
    ],
    northWest: [
      meeting('Helium Room', 2),
      meeting('Neon Room', 2),
      meeting('Argon Room', 3),
      room("Technicians' Office", 2),
    ],
    northEast: [room('Genetics Lab'), room('Herbarium', 0.5), room('Ecology Lab', 1.3)],
  },
  ...lobby,
};

const level2: FloorPlan = {
  bays: {
    ...shafts,
    southWest: [
      room('Optics Lab', 2),
      room('Dark Room'),
      room('Electronics Lab', 2),
      room('Component Store'),
    ],
    southEast: [room('Physics Lab', 4, landmark('physics-lab')), room('Physics Office')],
    coreSouth: [service('Print Point'), restrooms(1.5)],
    coreNorth: [common('Graduate Lounge', 1, landmark('graduate-lounge'))],
    east: [room('Computing Lab 1'), room('Computing Lab 2', 1.2), room('Data Studio')],
    northWest: [
      room('Maths Support', 2),
      room('Research Office', 2),
      meeting('Xenon Room', 2),
      room('Server Room'),
    ],
    northEast: [
      room('Acoustics Lab'),
      room('Sound Booth', 0.6),
      room('Robotics Lab', 2, known('robotics-lab')),
    ],
  },
  ...lobby,
};

export const scienceBuilding: BuildingPlan = {
  id: 'science',
  name: 'Science Building',
  codePrefix: 'S-',
  corridors: [spine],
  floors: [level0, level1, level2],
};
