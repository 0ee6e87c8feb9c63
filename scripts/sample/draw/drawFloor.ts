import type { Floor, GraphNode, MapLayer } from '@/types/venue';

import type { BuildingPlan, FloorPlan, Room, Shaft, XY } from './blueprint';
import { drawLayer, type Shape } from './drawLayer';
import {
  centreOf,
  distance,
  divide,
  inset,
  neighbours,
  runsOf,
  strip,
  type Cell,
  type Run,
} from './runs';
import type { Sheet } from './sheet';

export interface Landing {
  bay: string;
  kind: Shaft;
  level: number;
  node: GraphNode;
}

const gapTo = (run: Run, point: XY): number => distance(run.at(run.nearest(point)), point);

/** Chains the nodes of each run: its doors, its ends, and the ends of the runs that meet it. */
function joinCorridors(
  sheet: Sheet,
  floorId: string,
  doors: Map<Run, number[]>,
  everyM: number,
): void {
  const ends = [...doors.keys()].flatMap((run) => [run.at(0), run.at(run.length)]);
  for (const [run, doorStops] of doors) {
    const junctions = ends.filter((end) => gapTo(run, end) < 0.01).map(run.nearest);
    const waypoints = Array.from(
      { length: run.length / everyM },
      (_, index) => (index + 1) * everyM,
    );
    const nodes = [...doorStops, ...junctions, ...waypoints]
      .sort((a, b) => a - b)
      .map((along) => sheet.node(floorId, run.at(along)));
    for (const [from, to] of neighbours(nodes))
      sheet.join(from, to, run.corridor.ramp ? 'ramp' : 'walk');
  }
}

/** A court is open on every side, so it can be crossed from each corner of its loop. */
function drawCourt(sheet: Sheet, floorId: string, court: NonNullable<FloorPlan['court']>): Shape {
  const loop = court.inside.path.slice(1);
  const spaceId = sheet.space(floorId, court, centreOf(loop));
  const centre = sheet.node(floorId, centreOf(loop), spaceId);
  for (const corner of loop) sheet.join(sheet.node(floorId, corner), centre);
  return { kind: 'room', corners: inset(loop, court.inside.width / 2), spaceId };
}

export function drawFloor(
  sheet: Sheet,
  building: BuildingPlan,
  { id: floorId, level }: Floor,
  waypointEveryM = Infinity,
): { layer: MapLayer; landings: Landing[] } {
  const plan = building.floors[level]!;
  const shapes: Shape[] = [];
  const landings: Landing[] = [];
  const doorStops = new Map<Run, number[]>(plan.passages?.flatMap(runsOf).map((run) => [run, []]));
  let doorNumber = 0;

  function branch(run: Run, along: number, to: XY, spaceId?: string): GraphNode {
    doorStops.set(run, [...(doorStops.get(run) ?? []), along]);
    const node = sheet.node(floorId, to, spaceId);
    sheet.join(sheet.node(floorId, run.at(along)), node);
    return node;
  }

  function drawRoom(run: Run, { corners, doors }: Cell, room: Room): GraphNode[] {
    const code = `${building.codePrefix}${level}${String(++doorNumber).padStart(2, '0')}`;
    const spaceId = sheet.space(floorId, room, centreOf(corners), code);
    shapes.push({ kind: 'room', corners, spaceId });
    return doors.map(({ along, inside }) => branch(run, along, inside, spaceId));
  }

  for (const corridor of building.corridors) {
    const runs = runsOf(corridor);
    for (const [name, bay] of Object.entries(corridor.bays ?? {})) {
      const run = runs[bay[0]]!;
      const contents = plan.bays[name] ?? [];
      if (typeof contents === 'string') {
        const { corners } = divide(run, bay, [1])[0]!;
        const node = branch(run, run.nearest(centreOf(corners)), centreOf(corners));
        shapes.push({ kind: contents, corners });
        landings.push({ bay: name, kind: contents, level, node });
      } else {
        const cells = divide(
          run,
          bay,
          contents.map(({ size = 1 }) => size),
        );
        const doors = contents.map((room, index) => drawRoom(run, cells[index]!, room));
        neighbours(doors).forEach(([before, after], index) => {
          if (contents[index + 1]?.adjoins) sheet.join(before.at(-1)!, after[0]!, 'door');
        });
      }
    }
  }

  for (const { at, ...room } of plan.spots ?? []) {
    const run = [...doorStops.keys()].reduce((a, b) => (gapTo(b, at) < gapTo(a, at) ? b : a));
    branch(run, run.nearest(at), at, sheet.space(floorId, room, at));
  }
  joinCorridors(sheet, floorId, doorStops, waypointEveryM);
  for (const run of doorStops.keys()) {
    const { width, ramp } = run.corridor;
    shapes.push({ kind: ramp ? 'ramp' : 'corridor', corners: strip(run, [-width / 2, width / 2]) });
  }
  for (const { from, to } of plan.obstacles ?? []) {
    shapes.push({ kind: 'obstacle', corners: [from, [to[0], from[1]], to, [from[0], to[1]]] });
  }
  return {
    layer: drawLayer(shapes, plan.court && drawCourt(sheet, floorId, plan.court)),
    landings,
  };
}
