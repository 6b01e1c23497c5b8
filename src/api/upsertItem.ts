/** Mutates the draft of a cached list: replaces the item that has `item.id`, or prepends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1) items.unshift(item);
  else items[index] = item;
}
