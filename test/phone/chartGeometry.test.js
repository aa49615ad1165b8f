import {calculateTicks, stackValues} from '~components/charts/geometry';

it.each([
  [
    [10, 370_000],
    [0, 100_000, 200_000, 300_000, 400_000],
  ],
  [
    [-300, 900],
    [-500, 0, 500, 1000],
  ],
  [
    [0, 0],
    [0, 1],
  ],
])('spans %j with the ticks %j', (values, expected) => {
  expect(calculateTicks(values)).toEqual(expected);
});

it('stacks negative values below zero', () => {
  expect(stackValues([5, -2, 3])).toEqual([
    {min: 0, max: 5},
    {min: -2, max: 0},
    {min: 5, max: 8},
  ]);
});
