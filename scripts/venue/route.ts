import { parseArgs } from 'node:util';

import { spacesById } from '@/features/venue-index/lookups';
import { barrierNotice } from '@/features/wayfinding/barrierNotice';
import { metresText, minutesText } from '@/features/wayfinding/lengthText';
import { planRoute } from '@/features/wayfinding/planRoute';
import { translator } from '@/i18n/translator';
import type { Endpoint, Route } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { readVenueFile } from './readFile';
import { print } from './terminal';

const { t } = translator;

function inWords(map: VenueMap, route: Route | null): string[] {
  if (!route) return [t('journey.planner.noRoute')];
  if (route.steps.length === 0) return [t('journey.planner.alreadyThere')];
  const notice = barrierNotice(map, route, t);
  return [
    `${metresText(route.totalM, t)}, ${minutesText(route.totalM, t)}`,
    ...(notice ? [`${notice.title}. ${notice.body}`] : []),
    ...route.steps.flatMap(({ text, direction, barrier, cues }, index) => {
      const tags = [
        direction && t(`journey.guidance.${direction}`),
        route.accessible && barrier && t('journey.guidance.barrier'),
      ].flatMap((tag) => (tag ? [`[${tag}]`] : []));
      const line = [`${index + 1}.`.padStart(3), text, ...tags].join(' ');
      return [line, ...cues.map((cue) => `      ${cue.text}`)];
    }),
  ];
}

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { accessible: { type: 'boolean', default: false }, json: { type: 'boolean' } },
  });
  const [file, ...ids] = positionals;
  if (!file || ids.length === 0 || ids.length % 2 === 1) {
    throw new Error('Give a venue file, then space ids in pairs: FROM TO [FROM TO…].');
  }
  const map = readVenueFile(file);
  const spaces = spacesById(map);
  const unknown = ids.find((id) => !spaces.has(id));
  if (unknown !== undefined) {
    throw new Error(
      `No space has the id "${unknown}". "venue search" lists spaces with their ids.`,
    );
  }

  const endpoint = (spaceId: string): Endpoint => ({ kind: 'space', spaceId });
  for (let at = 0; at < ids.length; at += 2) {
    const [from, to] = [ids[at]!, ids[at + 1]!];
    const route = planRoute(map, endpoint(from), endpoint(to), values.accessible, t);
    const heading = `${spaces.get(from)!.name} → ${spaces.get(to)!.name}`;
    if (values.json) print(JSON.stringify(route));
    else [...(at > 0 ? [''] : []), heading, ...inWords(map, route)].forEach(print);
  }
}
