interface TimedDay<Item> {
  day: Item;
  times: Item[];
}

/** Each day yields one event per time, so the bound keeps the event count linear. */
export const MAX_SHOWING_COUNT = 12;

/**
 * Returns each day among `items` with its times. Consecutive days share the times that follow them ("May 3 and May 9,
 * 7pm"), or those that precede them if `items` starts with a time. An item can be both a day and a time.
 */
export function pairDaysWithTimes<Item>(
  items: readonly Item[],
  isDay: (item: Item) => boolean,
  isTime: (item: Item) => boolean,
): TimedDay<Item>[] {
  const timingItems = items.filter((item) => isDay(item) || isTime(item));
  const isTimeFirst = timingItems[0] !== undefined && !isDay(timingItems[0]);
  const timedDays: TimedDay<Item>[] = [];
  let times: Item[] = [];
  let isComplete = false;
  for (const item of timingItems) {
    if (isComplete && (isTimeFirst ? isTime(item) : isDay(item))) times = [];
    if (isDay(item)) timedDays.push({ day: item, times });
    if (isTime(item) && times.length < MAX_SHOWING_COUNT) times.push(item);
    isComplete = isTimeFirst ? isDay(item) : isTime(item);
  }
  return timedDays;
}
