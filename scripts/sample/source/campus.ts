import type { Blueprint } from '../draw/blueprint';
import { mainBuilding } from './mainBuilding';
import { NEWS, NEWS_CATEGORIES } from './news';
import { PROFILES } from './profiles';
import { CATEGORIES } from './rooms';
import { scienceBuilding } from './scienceBuilding';

export const campus: Blueprint = {
  location: {
    id: 'sample-campus',
    name: 'Alderbrook Campus',
    type: 'campus',
    city: 'Alderbrook',
    restricted: false,
    defaultBuildingId: 'main',
    timezone: 'Europe/London',
    attribution: 'A fictional campus',
  },
  categories: [...CATEGORIES, ...NEWS_CATEGORIES],
  buildings: [mainBuilding, scienceBuilding],
  links: [0, 2].map((level) => ({ between: ['main', 'science'], level, at: [39.5, 0] })),
  profiles: PROFILES,
  news: NEWS,
};
