import type { BuildingPlan, Corridor, FloorPlan } from '../draw/blueprint';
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
const gallery: Corridor = {
  path: [[-5, -13], [5, -13], [11, -7], [11, 7], [5, 13], [-5, 13], [-11, 7], [-11, -7], [-5, -13]],
  width: 4,
  bays: {
    south: [0, 'right', 9],
    foyerWest: [0, 'right', 9, { to: 2.5 }],
    foyerEast: [0, 'right', 9, { from: 7.5 }],
    southEast: [1, 'right', 9],
    linkSouth: [2, 'right', 9, { to: 5.5 }],
    east: [2, 'right', 9],
    linkNorth: [2, 'right', 9, { from: 8.5 }],
    northEast: [3, 'right', 9],
    wingEast: [4, 'right', 9, { to: 3.5 }],
    wingWest: [4, 'right', 9, { from: 6.5 }],
    northWest: [5, 'right', 9],
    hall: [6, 'right', 17],
    west: [6, 'right', 9],
    southWest: [7, 'right', 9],
    grandStairs: [0, 'left', 3.5, { from: 2.5, to: 7.5 }],
    escalator: [2, 'left', 2, { from: 3.5, to: 10.5 }],
    lift: [4, 'left', 3, { from: 3.25, to: 6.75 }],
  },
};

// prettier-ignore
const foyer: Corridor = {
  path: [[0, -40], [0, -13]],
  width: 5,
  bays: {
    frontWest: [0, 'left', 7.06, { to: 16 }],
    frontEast: [0, 'right', 7.06, { to: 16 }],
  },
};

// prettier-ignore
const northWing: Corridor = {
  path: [[0, 13], [0, 43], [-16.8, 65.4]],
  width: 3,
  bays: {
    nearWest: [0, 'left', 8.06, { from: 11 }],
    farWest: [1, 'left', 8.06],
    nearEast: [0, 'right', 8.06, { from: 11 }],
    farEast: [1, 'right', 8.06, { to: 24 }],
    northStairs: [1, 'right', 8.06, { from: 24 }],
  },
};

const shafts = { grandStairs: 'stairs', lift: 'lift', northStairs: 'stairs' } as const;

/** A stretch of the line that runs east from the atrium to the Science Building. */
// prettier-ignore
export const eastLink = (from: number, to: number): Corridor => ({ path: [[from, 0], [to, 0]], width: 3 });

const level0: FloorPlan = {
  court: { ...common('Atrium', 1, landmark('atrium')), inside: gallery },
  bays: {
    ...shafts,
    escalator: 'escalator',
    frontWest: [desk('Reception', 2, known('reception', 'Welcome desk')), service('Cloakroom')],
    frontEast: [
      security('Security Office', 3, known('security-office')),
      service('Lost Property', 2),
    ],
    foyerWest: [service('First Aid', 1, known('first-aid', 'Nurse'))],
    foyerEast: [restrooms()],
    southEast: [food('Atrium Café', 1, landmark('cafe'))],
    linkSouth: [service('Campus Shop', 1, known('shop', 'Bookshop'))],
    linkNorth: [service('Print Shop', 1, known('print-shop', 'Photocopying'))],
    northEast: [desk('Student Advice Centre', 1, known('advice-centre', 'SAC'))],
    wingEast: [service('Post Room')],
    wingWest: [service('Lockers')],
    northWest: [common('Art Gallery')],
    hall: [room('Great Hall', 1, landmark('great-hall', 'Auditorium'))],
    southWest: [common("Students' Union", 1, known('union', 'SU'))],
    nearWest: [
      room('Admissions', 3),
      room('Fees Office', 2),
      room('Housing Office', 2),
      room('Visa Office', 1.5),
    ],
    nearEast: [
      service('IT Help Desk', 3, known('it-help')),
      service('Careers Service', 3),
      restrooms(1.5),
    ],
    farWest: [food('Refectory', 1, landmark('refectory', 'Dining hall'))],
    farEast: [
      room('Kitchen', 2.5),
      room('Catering Office', 1.5),
      food('Juice Bar', 2),
      common('Garden Room', 4),
    ],
  },
  obstacles: [{ from: [-7.5, -2], to: [-5.5, 2] }],
  passages: [eastLink(11, 26), { ...eastLink(26, 35), ramp: true }, eastLink(35, 39.5)],
  spots: [
    { ...entrance('main-entrance', 'Main Entrance'), at: [0, -40] },
    { ...service('Cash Machine', 1, known('cash-machine', 'ATM')), at: [23, 1] },
  ],
};

const level1: FloorPlan = {
  bays: {
    ...shafts,
    escalator: 'escalator',
    frontWest: [meeting('Oak Room', 3), meeting('Ash Room', 2), meeting('Elm Room', 2)],
    frontEast: [meeting('Willow Room', 2), meeting('Birch Room'), meeting('Hazel Room')],
    foyerWest: [service('Parent and Baby Room')],
    foyerEast: [restrooms()],
    southEast: [room('Lecture Theatre A', 1, landmark('theatre-a'))],
    east: [common('Student Lounge', 1, landmark('student-lounge'))],
    northEast: [room('Lecture Theatre B')],
    wingEast: [service('Print Point')],
    wingWest: [desk('Loans Desk')],
    northWest: [room('Rare Books', 2), common('Reading Room', 3)],
    hall: [common('Library', 1, landmark('library', 'Learning Centre'))],
    southWest: [meeting('Group Study 1'), meeting('Group Study 2')],
    nearWest: [room('Seminar Room 1', 5), room('Seminar Room 2', 4), service('Writing Centre', 2)],
    nearEast: [
      room('Seminar Room 3', 3),
      room('Seminar Room 4', 3),
      restrooms(1.5, { accessible: false }),
    ],
    farWest: [
      room('Language Centre', 3, landmark('language-centre')),
      room('Language Lab', 1.2),
      room('Seminar Room 5', 2),
      room('Seminar Room 6', 2),
    ],
    farEast: [
      room('Computer Room', 3),
      room('Media Studio', 2),
      room('Edit Suite'),
      room('Radio Booth'),
    ],
  },
  spots: [{ ...food('Vending Machines'), at: [0, -39] }],
};

const level2: FloorPlan = {
  bays: {
    ...shafts,
    south: [meeting('Council Chamber', 1, landmark('council-chamber', 'Boardroom'))],
    southEast: [room("Dean's Office", 3, known('deans-office')), desk('Faculty Office', 2)],
    linkSouth: [restrooms()],
    linkNorth: [food('Espresso Bar', 1, known('espresso-bar'))],
    northEast: [meeting('Cedar Room'), meeting('Maple Room')],
    wingEast: [service('Print Point')],
    wingWest: [room('Archive')],
    northWest: [room('Registry'), room('Exams Office')],
    west: [common('Staff Lounge', 1, landmark('staff-lounge'))],
    southWest: [room('Finance'), room('Human Resources', 1, known('hr', 'HR'))],
    nearWest: [
      room('History Office'),
      room('Law Office'),
      room('Music Office'),
      room('Tutorial Room', 0.7),
    ],
    nearEast: [
      room('Alumni Office', 1.6),
      room('Seminar Room 7', 3),
      room('Seminar Room 8', 3),
      service('Prayer Room', 1.5),
    ],
    farWest: [
      room('Design Studio', 2, landmark('design-studio')),
      room('Model Workshop'),
      room('Kiln Room', 0.5),
    ],
    farEast: [
      room('Seminar Room 9', 2),
      room('Seminar Room 10', 2.5),
      room('Chaplaincy', 1.2),
      service('Counselling', 1.5),
    ],
  },
  passages: [eastLink(11, 39.5)],
  spots: [{ ...room('Sky Bridge', 1, landmark('bridge')), at: [31, 0] }],
};

/** The loft over the far end of the north wing, which the lift does not reach. */
const level3: FloorPlan = {
  bays: {
    northStairs: 'stairs',
    farWest: [
      room('Observatory', 3, landmark('observatory')),
      room('Control Room', 1.2),
      common('Quiet Study', 4),
    ],
    farEast: [
      common('Roof Terrace', 2.5),
      room('Practice Room I'),
      room('Practice Room II'),
      restrooms(1, { accessible: false }),
    ],
  },
};

export const mainBuilding: BuildingPlan = {
  id: 'main',
  name: 'Main Building',
  codePrefix: 'M-',
  corridors: [foyer, gallery, northWing],
  floors: [level0, level1, level2, level3],
};
