import { parseArgs } from 'node:util';

import { landmarkOf } from '@/features/landmarks/landmarkOf';
import { findSpaces } from '@/features/space-finder/findSpaces';
import { resultMaker, type SpaceResult } from '@/features/space-finder/spaceResult';
import type { Visitor } from '@/features/space-finder/visitor';
import { groundFloor, spacesById } from '@/features/venue-index/lookups';
import { walkingMinutes } from '@/features/wayfinding/walkingMinutes';
import { translator } from '@/i18n/translator';
import type { VenueMap } from '@/types/venue';

import { readVenueFile } from './readFile';
import { print } from './terminal';

const { t } = translator;

function asJson(map: VenueMap, { space, description, reach, access }: SpaceResult): object {
  return {
    id: space.id,
    name: space.name,
    code: space.code,
    category: description.category,
    floorLabel: description.floorLabel,
    building: description.building,
    landmark: landmarkOf(map, space, t)?.text ?? null,
    metres: reach?.metres ?? null,
    minutes: reach ? walkingMinutes(reach.metres) : null,
    access,
  };
}

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      from: { type: 'string' },
      accessible: { type: 'boolean' },
      json: { type: 'boolean' },
    },
  });
  const [file, ...queries] = positionals;
  if (!file || queries.length === 0) throw new Error('Give a venue file and at least one query.');
  const map = readVenueFile(file);
  const { from, accessible } = values;
  if (from !== undefined && !spacesById(map).has(from)) {
    throw new Error(`--from names "${from}", but no space has that id.`);
  }
  const visitor: Visitor = {
    start: from === undefined ? null : { kind: 'space', spaceId: from },
    shownFloorId: groundFloor(map, map.location.defaultBuildingId)?.id,
    accessible,
  };

  for (const query of queries) {
    const request = { ...visitor, query };
    const results = findSpaces(map, request, t).map(resultMaker(map, request, t));
    if (values.json) {
      print(JSON.stringify(results.map((result) => asJson(map, result))));
    } else {
      const count = results.length;
      const outcome = count > 0 ? t('finder.count', { count }) : t('finder.noMatch.title');
      print(`${query}: ${outcome}`);
      for (const { space, inWords } of results) print(`  ${space.id}  ${inWords}`);
    }
  }
}
