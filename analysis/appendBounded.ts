/** Appends an item, and removes the oldest if that makes more than maxCount. */
export function appendBounded<Item>(
  items: Item[],
  item: Item,
  maxCount: number,
): void {
  items.push(item);
  if (items.length > maxCount) {
    items.shift();
  }
}
