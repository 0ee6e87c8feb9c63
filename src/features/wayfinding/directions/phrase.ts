import type { TFunction } from 'i18next';

import { compassPoint } from '@/features/geometry/compass';
import { buildingName, codeBesideName } from '@/features/venue-index/lookups';
import type { Cue } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

import { wholeMetres } from '../lengthText';
import type { Goal, Hint, Instruction, Manoeuvre } from './instruction';
import type { Landmark } from './sights';

/** "Great Hall" takes an article. "Hall 2", "Hall B", "The Hub" and "Joe's" do not. */
const PLAIN_NAME = /^(?!the )([a-zà-ÿ&-]+ )*[a-zà-ÿ-]{3,}$/i;
const AT_ONCE_M = 3;

const compassName = (bearing: number, t: TFunction): string =>
  t(`finder.landmark.compass.${compassPoint(bearing)}`);

function landmarkName(landmark: Landmark, t: TFunction): string {
  if (typeof landmark === 'string') return t(`directions.way.${landmark}`);
  const { name, isLandmark } = landmark;
  return isLandmark && PLAIN_NAME.test(name) ? t('directions.landmark', { name }) : name;
}

function withDoorCode(space: Space, t: TFunction): string {
  const code = codeBesideName(space);
  return code ? t('directions.coded', { name: space.name, code }) : space.name;
}

function briefName(goal: Goal, t: TFunction): string {
  if (goal.type === 'space') return goal.space.name;
  if (goal.type === 'spot') return t('directions.spot');
  if (goal.type === 'nextFlight') {
    return t(
      `directions.next.${goal.kind === 'stairs' || goal.kind === 'escalator' ? goal.kind : 'ramp'}`,
    );
  }
  return t(`directions.way.${goal.kind}`);
}

function fullName(map: VenueMap, goal: Goal, t: TFunction): string {
  if (goal.type === 'space') return withDoorCode(goal.space, t);
  const way = briefName(goal, t);
  if (goal.type !== 'way') return way;
  const { kind, from, to } = goal;
  if (from.buildingId !== to.buildingId) {
    return t('directions.wayTo', { way, place: buildingName(map, to.id) });
  }
  return kind === 'walk' && from !== to ? t('directions.wayTo', { way, place: to.label }) : way;
}

function manoeuvre({ turn, second, landmark, onwardM }: Manoeuvre, t: TFunction): string {
  let text: string = t(`directions.turn.${turn}`);
  if (landmark) text = t('directions.cue.turnAt', { turn: text, place: landmarkName(landmark, t) });
  if (second) {
    const both = { first: text, second: t(`directions.secondTurn.${second}`) };
    text = t(second === turn ? 'directions.cue.sameTwice' : 'directions.cue.twoTurns', both);
  }
  return onwardM ? t('directions.cue.onward', { turn: text, metres: wholeMetres(onwardM) }) : text;
}

function hintText(hint: Hint, goal: string, t: TFunction): string {
  switch (hint.type) {
    case 'towards':
    case 'outOf':
      return t(`directions.cue.${hint.type}`, { place: landmarkName(hint.landmark, t) });
    case 'turnAtOnce':
      return t(`directions.cue.turnAtOnce.${hint.past}`, { action: manoeuvre(hint, t) });
    case 'turn':
      return t(hint.afterM < AT_ONCE_M ? 'directions.cue.turnNext' : 'directions.cue.turn', {
        metres: wholeMetres(hint.afterM),
        action: manoeuvre(hint, t),
      });
    case 'pass':
      return t(`directions.cue.pass.${hint.side ?? 'beside'}`, {
        metres: wholeMetres(hint.afterM),
        place: landmarkName(hint.landmark, t),
      });
    case 'gap':
      return t('directions.cue.gap', {
        goal,
        metres: wholeMetres(hint.metres),
        compass: compassName(hint.bearing, t),
      });
    case 'reach':
      return t(hint.afterM < AT_ONCE_M ? 'directions.cue.reachAtOnce' : 'directions.cue.reach', {
        metres: wholeMetres(hint.afterM),
        goal,
        side: t(`directions.side.${hint.side}`),
      });
  }
}

const isDestination = ({ type }: Goal): boolean => type === 'space' || type === 'spot';

function action(instruction: Instruction, goal: string, t: TFunction): string {
  const { kind, ride, walk, to } = instruction;
  const metres = wholeMetres(instruction.metres);
  if (ride) {
    const step = t(`directions.ride.${kind}`, { floor: to.label });
    const run = kind === 'lift' ? 'lift' : 'onFoot';
    if (ride.until) return t(`directions.carryOn.${run}`, { step, floor: ride.until.label });
    return ride.endsRun && kind === 'lift' ? t('directions.getOut', { step }) : step;
  }
  if (!walk) {
    const way = kind as 'stairs' | 'escalator' | 'ramp' | 'door';
    return t(`directions.onOneFloor.${way}`, { metres, floor: to.label });
  }

  const saidByCue = walk.hints.some(({ type }) => type === 'reach');
  const side =
    isDestination(instruction.goal) || (!saidByCue && walk.side !== 'ahead') ? walk.side : null;
  const step = side
    ? t('directions.walkToSide', { metres, goal, side: t(`directions.side.${side}`) })
    : t('directions.walk', { metres, goal });
  if (walk.compass === null) return step;
  return t('directions.head', { compass: compassName(walk.compass, t), step });
}

function stepText(map: VenueMap, instruction: Instruction, goal: string, t: TFunction): string {
  const { kind, from, to, ride, walk } = instruction;
  let step = action(instruction, goal, t);
  if (from.buildingId !== to.buildingId) {
    const names = { from: buildingName(map, from.id), to: buildingName(map, to.id) };
    step =
      ride || walk
        ? t('directions.changeBuilding', { ...names, step })
        : t('directions.changeBuildingBy', { ...names, way: t(`directions.way.${kind}`) });
  } else if (from !== to && !ride) step = t('directions.changeWing', { floor: to.label, step });
  return !walk && isDestination(instruction.goal) ? t('directions.endsAt', { step, goal }) : step;
}

export function phrase(
  map: VenueMap,
  instruction: Instruction,
  t: TFunction,
): { text: string; cues: Cue[] } {
  const { goal } = instruction;
  return {
    text: stepText(map, instruction, fullName(map, goal, t), t),
    cues: (instruction.walk?.hints ?? []).map((hint) => ({
      turn: 'turn' in hint ? hint.turn : 'straight',
      text: hintText(hint, briefName(goal, t), t),
      point: hint.point,
    })),
  };
}
