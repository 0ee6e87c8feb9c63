import type { Blueprint } from '../draw/blueprint';

export const NEWS_CATEGORIES: Blueprint['categories'] = [
  { id: 'campus-life', key: 'custom', label: 'Campus life' },
];

export const NEWS: Blueprint['news'] = [
  {
    id: 'fire-alarm-tests',
    categoryId: 'security',
    type: 'important',
    title: 'Fire alarms are tested on Wednesdays',
    body: 'The alarms in both buildings sound for about 20 seconds at 08:30 each Wednesday.\n\nIf an alarm keeps going, or sounds at any other time, leave by the nearest exit. Do not use the lifts.',
    publishedAt: '2026-11-02T08:00:00.000Z',
  },
  {
    id: 'open-day',
    categoryId: 'campus-life',
    type: 'event',
    title: 'Summer open day',
    body: 'Tour the labs, sit in on a lecture and meet current students. The day begins with a welcome talk in the Great Hall. There is no need to book.',
    publishedAt: '2027-01-04T09:00:00.000Z',
    eventStart: '2027-06-19T09:00:00.000Z',
    spaceId: 'great-hall',
  },
  {
    id: 'library-hours',
    categoryId: 'common_areas',
    type: 'schedule_change',
    title: 'The Library now stays open until 22:00',
    body: 'Weekday closing has moved from 20:00 to 22:00. Weekend hours stay the same.',
    publishedAt: '2026-12-18T10:30:00.000Z',
    spaceId: 'library',
  },
  {
    id: 'refectory-menu',
    categoryId: 'food',
    type: 'news',
    title: 'A new menu at the Refectory',
    body: 'There is now a plant-based main course every day, and a noodle counter on Thursdays. Bring your own box to take a meal away.',
    publishedAt: '2026-12-07T11:00:00.000Z',
  },
  {
    id: 'robot-showcase',
    categoryId: 'campus-life',
    type: 'event',
    title: 'Student robot showcase',
    body: 'Final-year teams race the robots that they built. From the Main Building, cross the Sky Bridge on Level 2.',
    publishedAt: '2026-11-24T14:00:00.000Z',
    eventStart: '2027-05-12T16:30:00.000Z',
    spaceId: 'robotics-lab',
  },
  {
    id: 'cycle-store',
    categoryId: 'campus-life',
    type: 'news',
    title: 'More room for bicycles',
    body: 'The Cycle Store in the Science Building has 40 new stands and a repair bench. The showers are on the same floor.',
    publishedAt: '2026-11-12T08:15:00.000Z',
  },
];
