import { EMPTY_PROFILE } from '../../scripts/sample/draw/sheet';
import { at, makeVenue } from './makeVenue';

export const LONG_WORD = 'Zeitschriftenlesesaalarbeitsplatzreservierungsautomaten';

const library = {
  hours: [
    ...[1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '18:00' })),
    { day: 6, open: '20:00', close: '03:00' },
  ],
  description: 'Reading rooms and the loans desk.',
  facilities: ['Printers', 'Lockers', LONG_WORD],
  accessibility: 'The desk has a hearing loop.',
  phone: '+33199001234',
  email: 'loans@example.org',
  instructions: 'Bring your card.',
  links: [
    { label: 'Catalogue', url: 'https://example.org/catalogue' },
    { label: 'Shared drive', url: 'file:///catalogue' },
  ],
};

const lunchBreak = [
  { day: 2, open: '13:30', close: '17:00' },
  { day: 2, open: '09:00', close: '12:00' },
];

export const ODD_TITLE = 'Soup & <b>bread</b> {{date}} $t(common.back)';

/** A small location in Paris with every kind of profile and news item. */
export const contentVenue = (id, parts = {}) =>
  makeVenue({
    spaces: [
      { id: 'library', name: 'Library', categoryId: 'common_areas', profile: library },
      { id: 'desk', name: 'Front Desk', profile: { ...EMPTY_PROFILE, hours: lunchBreak } },
      {
        id: 'hall',
        name: 'Great Hall',
        floorId: 'f2',
        profile: { ...EMPTY_PROFILE, description: 'Seats 300.' },
      },
    ],
    graphNodes: [{ spaceId: 'library' }, { spaceId: 'desk', point: at(5, 0) }],
    graphEdges: [{ from: 'n0', to: 'n1' }],
    newsItems: [
      {
        id: 'menu/a?b=c&d%20e',
        categoryId: 'food',
        title: ODD_TITLE,
        body: 'Served until two.',
        publishedAt: '2026-02-01T09:00:00.000Z',
      },
      {
        id: 'concert',
        categoryId: 'common_areas',
        type: 'event',
        title: 'Spring concert',
        body: 'The orchestra plays.',
        publishedAt: '2026-03-01T23:30:00.000Z',
        eventStart: '2026-04-10T17:30:00.000Z',
        spaceId: 'hall',
      },
      { id: 'drill', categoryId: 'security', type: 'important', title: 'Fire drill' },
      { id: 'recalled', categoryId: 'reception', title: 'Recalled', withdrawn: true },
      {
        id: 'embargoed',
        categoryId: 'reception',
        title: 'Embargoed',
        publishedAt: '2099-01-01T00:00:00.000Z',
      },
    ],
    ...parts,
    location: { id, name: id, ...parts.location },
  });
