/** Monday 11 January 2027, 18:45 in Cairo. */
const DEFAULT_TIME = "2027-01-11T16:45:00Z";

export function createFakeClock(initialTime: Date | string = DEFAULT_TIME) {
  let currentTime = initialTime;
  return {
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime: (time: Date | string) => {
      currentTime = time;
    },
  };
}
