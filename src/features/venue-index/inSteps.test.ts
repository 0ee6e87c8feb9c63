import { eachInSteps, finish, perVenueInSteps } from './inSteps';

describe('a structure built in steps', () => {
  const map = { spaces: Array.from({ length: 1001 }, (_, at) => at) };
  const copier = (visited) =>
    perVenueInSteps(function* ({ spaces }) {
      yield* eachInSteps(spaces, (space) => visited.push(space));
      return visited;
    });

  test('one step does only a part of the work', () => {
    const visited = [];
    copier(visited).steps(map).next();
    expect(visited.length).toBeGreaterThan(0);
    expect(visited.length).toBeLessThan(500);
  });

  test.each([0, 1, 5, 6, 7, 20])('is whole when needed after %i steps, and built once', (count) => {
    const copy = copier([]);
    const steps = copy.steps(map);
    for (let step = 0; step < count; step++) steps.next();
    expect(copy(map)).toEqual(map.spaces);
    finish(steps);
    expect(finish(copy.steps(map))).toEqual(map.spaces);
  });
});
