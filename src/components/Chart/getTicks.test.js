import {getTicks} from './getTicks';

test.each([
  [
    [1284, 300],
    [0, 500, 1000, 1500],
  ],
  [
    [-120, 400],
    [-200, 0, 200, 400],
  ],
  [[1], [0, 1]],
  [[0, 0], [0]],
])('the ticks of %j are %j', (values, expected) => {
  expect(getTicks(values)).toEqual(expected);
});
