import { describeChange, getAxisMaximum } from "@/domain/statistics";

it.each([
  [118, 100, "+18%"],
  [96, 100, "−4%"],
  [1000, 1001, "0%"],
  [0, 7, "−100%"],
  [5, 0, "+5"],
  [0, 0, null],
])("describes %d after %d as %p", (count, previousCount, expected) => {
  expect(describeChange(count, previousCount)).toBe(expected);
});

it.each([
  [0, 2],
  [3, 4],
  [20, 20],
  [57, 60],
  [1110, 1200],
])("gives a highest count of %d an axis up to %d", (highestCount, expected) => {
  expect(getAxisMaximum(highestCount)).toBe(expected);
});
