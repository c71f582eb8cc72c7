export const START_TIME = Date.parse('2027-07-14T05:20:00Z');

export function createFakeClock(startTime = START_TIME) {
  let currentTime = startTime;
  const timers = new Set();

  function findDueTimer(endTime) {
    return [...timers].filter(timer => timer.dueAt <= endTime).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  /** Runs every timer that falls due, each at its own time. */
  function advanceBy(durationMs) {
    const endTime = currentTime + durationMs;
    for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
      timers.delete(timer);
      currentTime = Math.max(currentTime, timer.dueAt);
      timer.callback();
    }
    currentTime = endTime;
  }

  return {
    now: () => currentTime,
    setTimeout(callback, delayMs) {
      const timer = { callback, dueAt: currentTime + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceBy,
    /** Moves the time first and then runs each overdue timer once; for spans of hours or days. */
    jumpBy(durationMs) {
      currentTime += durationMs;
      advanceBy(0);
    },
  };
}
