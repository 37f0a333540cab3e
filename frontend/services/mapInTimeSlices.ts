/** Half of a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Maps `items` in order, and yields to the event loop after each time slice so that taps are handled. */
export async function mapInTimeSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = Date.now();
  for (const item of items) {
    results.push(await mapItem(item));
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  }
  return results;
}
