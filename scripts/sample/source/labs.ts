import type { Blueprint, Corridor, FloorPlan } from '../draw/blueprint';
import {
  CATEGORIES,
  common,
  desk,
  entrance,
  known,
  landmark,
  meeting,
  restrooms,
  room,
  security,
} from './rooms';

// prettier-ignore
const corridor: Corridor = {
  path: [[200, 0], [200, 24], [216, 36]],
  width: 3,
  bays: {
    west: [0, 'left', 8],
    east: [0, 'right', 6, { to: 10 }],
    stairs: [0, 'right', 6, { from: 10, to: 14 }],
    lift: [0, 'right', 6, { from: 14, to: 17 }],
    corner: [0, 'right', 6, { from: 17 }],
    north: [1, 'left', 8],
    south: [1, 'right', 6],
  },
};

const core: FloorPlan['bays'] = { stairs: 'stairs', lift: 'lift', corner: [restrooms()] };

const level0: FloorPlan = {
  bays: {
    ...core,
    west: [desk('Staff Reception', 1, known('labs-reception')), room('Test Hall', 2)],
    east: [security('Badge Office')],
    north: [room('Clean Room', 1, landmark('clean-room'))],
    south: [room('Gowning Room'), room('Goods In', 2)],
  },
  spots: [{ ...entrance('labs-entrance', 'Staff Entrance'), at: [200, 0] }],
};

const level1: FloorPlan = {
  bays: {
    ...core,
    west: [meeting('Briefing Room'), room('Project Office', 2)],
    east: [common('Break Room')],
    north: [room('Laser Lab', 1, landmark('laser-lab')), room('Battery Lab')],
    south: [room('Calibration Room'), room('Prototype Store')],
  },
};

export const labs: Blueprint = {
  location: {
    id: 'sample-labs',
    name: 'Millrace Research Labs',
    type: 'other',
    city: 'Millrace',
    restricted: true,
    defaultBuildingId: 'labs',
    timezone: 'Europe/London',
    attribution: 'A fictional building',
  },
  categories: CATEGORIES,
  buildings: [
    {
      id: 'labs',
      name: 'Research Building',
      codePrefix: 'R-',
      corridors: [corridor],
      floors: [level0, level1],
    },
  ],
  news: [
    {
      id: 'badges',
      categoryId: 'security',
      type: 'important',
      title: 'Wear your badge at all times',
      body: 'If you have left yours at home, the Badge Office can issue one for the day.',
      publishedAt: '2026-09-07T08:00:00.000Z',
    },
  ],
};
