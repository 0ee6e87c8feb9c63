import type { OpeningSpan, Profile } from '@/types/venue';

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, ...WEEKDAYS, 6];

const hours = (days: number[], open: string, close: string): OpeningSpan[] =>
  days.map((day) => ({ day, open, close }));

/** By space id. The phone numbers are from the range that the UK reserves for fiction. */
export const PROFILES: Record<string, Partial<Profile>> = {
  reception: {
    hours: hours(EVERY_DAY, '08:00', '18:00'),
    description: 'Visitor passes, directions and general enquiries.',
    facilities: ['Visitor passes', 'Wheelchair loan', 'Seating'],
    accessibility: 'Step-free, with a lowered counter and a hearing loop.',
    phone: '+442079460100',
    email: 'reception@example.org',
    instructions:
      'Sign in here before a meeting, and your host will be told that you have arrived.',
    links: [{ label: 'Plan your visit', url: 'https://example.org/visit' }],
  },
  library: {
    hours: [...hours(WEEKDAYS, '08:00', '22:00'), ...hours([6, 0], '10:00', '18:00')],
    description: 'The main collection, with study desks that look out over the lawn.',
    facilities: ['Wi-Fi', 'Power at every desk', 'Laptop loans', 'Self-service returns'],
    accessibility: 'Take the atrium lift to Level 1. Four desks adjust in height.',
    phone: '+442079460110',
    email: 'library@example.org',
    instructions: 'Visitors can get a day pass at the Loans Desk.',
    links: [{ label: 'Search the catalogue', url: 'https://example.org/library' }],
  },
  cafe: {
    hours: [...hours(WEEKDAYS, '07:30', '17:00'), ...hours([6], '09:00', '14:00')],
    description: 'Coffee, pastries and sandwiches, with tables in the atrium.',
    facilities: ['Vegan options', 'Water refills'],
    instructions: 'Card payments only.',
  },
  refectory: {
    hours: [...hours(WEEKDAYS, '11:30', '14:30'), ...hours(WEEKDAYS, '17:00', '19:30')],
    description: 'Hot lunches and dinners, and a salad bar.',
    facilities: ['Halal and vegetarian counters', 'Microwaves', 'High chairs'],
    links: [{ label: "This week's menu", url: 'https://example.org/menu' }],
  },
  'advice-centre': {
    hours: [...hours(WEEKDAYS, '09:00', '12:00'), ...hours(WEEKDAYS, '13:30', '17:00')],
    description: 'Free, confidential advice on money, visas and study.',
    email: 'advice@example.org',
    instructions: 'Drop in during the morning. Afternoons are by appointment.',
  },
  union: {
    hours: [...hours([1, 2, 3, 4], '10:00', '23:00'), ...hours([5, 6], '12:00', '01:00')],
    description: 'Societies by day, and live music on Friday and Saturday nights.',
  },
  'security-office': {
    hours: hours(EVERY_DAY, '00:00', '24:00'),
    description: 'Staffed day and night. Call for help, or for an escort after dark.',
    phone: '+442079460999',
  },
  'first-aid': {
    facilities: ['Defibrillator', 'Couch'],
    instructions: 'If nobody is in, ask at the Security Office across the foyer.',
  },
  'great-hall': {
    description: 'Seats 320 for lectures, concerts and graduations.',
    accessibility: 'Level access to the front row, six wheelchair spaces and a hearing loop.',
  },
  'council-chamber': {
    facilities: ['40 seats', 'Video conferencing', 'Hearing loop'],
    links: [{ label: 'Book this room', url: 'https://example.org/rooms' }],
  },
  observatory: {
    hours: hours([3, 5], '19:00', '23:00'),
    description: 'A 30 cm telescope, open to everyone on clear evenings.',
    accessibility: 'Reached only by the stairs at the end of the north wing.',
  },
  makerspace: {
    hours: hours(WEEKDAYS, '10:00', '20:00'),
    facilities: ['3D printers', 'Laser cutter', 'Soldering benches'],
    instructions: 'Wear closed shoes. A first visit starts with a short safety induction.',
  },
};
