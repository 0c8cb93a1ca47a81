export const TIME_FILTER_STEP_MIN = 30;

/** The hours after midnight come last, because few classes run then. */
const DAY_PERIODS = [
  { dayPeriod: "morning", firstMin: 360, lastMin: 690 },
  { dayPeriod: "afternoon", firstMin: 720, lastMin: 990 },
  { dayPeriod: "evening", firstMin: 1020, lastMin: 1440 },
  { dayPeriod: "night", firstMin: 0, lastMin: 330 },
] as const;

interface TimeGroup {
  dayPeriod: (typeof DAY_PERIODS)[number]["dayPeriod"];
  times: number[];
}

/** Lists the half hours from `earliestMin` to `latestMin`, both included. */
export function groupTimesByDayPeriod(earliestMin: number, latestMin: number): TimeGroup[] {
  const timeCount = (latestMin - earliestMin) / TIME_FILTER_STEP_MIN + 1;
  const times = Array.from(
    { length: timeCount },
    (_, index) => earliestMin + index * TIME_FILTER_STEP_MIN,
  );
  return DAY_PERIODS.map(({ dayPeriod, firstMin, lastMin }) => ({
    dayPeriod,
    times: times.filter((time) => firstMin <= time && time <= lastMin),
  })).filter((group) => group.times.length > 0);
}
