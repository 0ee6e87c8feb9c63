import type { Room } from '../draw/blueprint';
import { common, desk, food, meeting, restrooms, room, security, service } from '../source/rooms';
import type { Chance } from './chance';

const list = (names: string): string[] => names.split(/,\s+/);

const SUBJECTS = list(`Accounting, Acoustics, Aerospace, Anatomy, Anthropology, Archaeology,
  Architecture, Astronomy, Biochemistry, Botany, Ceramics, Chemistry, Civil Engineering, Classics,
  Climate Science, Computing, Criminology, Dentistry, Drama, Ecology, Economics, Education,
  Electronics, Epidemiology, Film, Fine Art, Forestry, Genetics, Geography, Geology, History,
  Immunology, Journalism, Law, Linguistics, Marine Biology, Marketing, Materials, Mathematics,
  Microbiology, Music, Neuroscience, Nursing, Nutrition, Optics, Pharmacy, Philosophy, Photography,
  Physics, Politics, Psychology, Public Health, Robotics, Sociology, Statistics, Textiles, Zoology`);
const USES = list(`Lab, Teaching Lab, Research Lab, Office, Seminar Room, Lecture Theatre, Studio,
  Workshop, Archive, Store, Graduate Office, Project Room, Reading Room, Clinic, Tutorial Room`);
const EATERIES = list('Café, Deli, Kitchen, Coffee Bar, Bistro, Refectory');
const LOUNGES = list('Lounge, Common Room, Study Space, Gallery, Library');
const SERVICES = list('Print Point, Lockers, First Aid, Post Room, IT Help Desk, Showers');
const STEMS = list(`Ash, Bar, Bel, Brad, Cal, Carl, Dal, Dun, El, Fair, Far, Glen, Had, Har, Hol,
  Ken, Kings, Lang, Lin, Mar, Mel, Nor, Oak, Pen, Red, Ros, Sel, Stan, Thorn, Wal, Whit, Win`);
const ENDINGS = list(`bourne, bridge, bury, by, combe, croft, dale, den, field, ford, gate, ham,
  hurst, ley, mere, moor, stead, stone, ton, well, wick, wood, worth`);

export const inventName = ({ pick }: Chance): string => pick(STEMS) + pick(ENDINGS);

/** Roughly a university's mix: some names repeat hundreds of times, and many occur once. */
export function inventRoom(chance: Chance): Room {
  const { whole, pick, percent } = chance;
  const size = whole(4, 8);
  const roll = whole(1, 100);
  if (roll <= 6) return restrooms(size, { accessible: percent(60) });
  if (roll <= 8) return food(`${inventName(chance)} ${pick(EATERIES)}`, size, { isLandmark: true });
  if (roll <= 12)
    return common(`${inventName(chance)} ${pick(LOUNGES)}`, size, { isLandmark: true });
  if (roll <= 20) return meeting(`${inventName(chance)} Room`, size);
  if (roll <= 24) return service(pick(SERVICES), size);
  if (roll <= 26) return desk(`${pick(SUBJECTS)} Reception`, size);
  if (roll <= 27) return security('Security Desk', size);
  if (roll <= 45)
    return room(pick(['Office', `Classroom ${whole(1, 60)}`]), size, { adjoins: percent(50) });

  const name = `${percent(30) ? `${inventName(chance)} ` : ''}${pick(SUBJECTS)} ${pick(USES)}`;
  const aliases = percent(15) ? [name.replace(/[^A-Z]/g, '')] : [];
  return room(name, size, { aliases, adjoins: percent(65) });
}
