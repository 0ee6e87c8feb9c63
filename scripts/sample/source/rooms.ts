import type { CategoryKey } from '@/types/venue';

import type { Blueprint, Room } from '../draw/blueprint';

const category = (key: CategoryKey, label: string) => ({ id: key, key, label });

export const CATEGORIES: Blueprint['categories'] = [
  category('food', 'Food service'),
  category('restrooms', 'Restrooms'),
  category('reception', 'Reception'),
  category('meeting_rooms', 'Meeting rooms'),
  category('common_areas', 'Common areas'),
  category('practical_services', 'Practical services'),
  category('security', 'Security'),
];

const roomIn =
  (categoryId: CategoryKey | null) =>
  (name: string, size = 1, rest: Partial<Room> = {}): Room => ({ name, size, categoryId, ...rest });

export const room = roomIn(null);
export const food = roomIn('food');
export const desk = roomIn('reception');
export const meeting = roomIn('meeting_rooms');
export const common = roomIn('common_areas');
export const service = roomIn('practical_services');
export const security = roomIn('security');

export const restrooms = (size = 1, rest: Partial<Room> = {}): Room =>
  roomIn('restrooms')('Restrooms', size, { accessible: true, ...rest });

export const entrance = (id: string, name: string): Room => ({
  id,
  name,
  isEntrance: true,
  isLandmark: true,
  accessible: true,
});

/** A space with a readable id, for links, profiles and news, and the other names it goes by. */
export const known = (id: string, ...aliases: string[]): Partial<Room> => ({ id, aliases });

export const landmark = (id: string, ...aliases: string[]): Partial<Room> => ({
  id,
  aliases,
  isLandmark: true,
});
