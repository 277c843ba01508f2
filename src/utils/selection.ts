/** Returns items without item if they include it, and otherwise with it appended. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(otherItem => otherItem !== item)
    : [...items, item];
}
