export function filterRecords<Item>(
  records: Record<string, Item>,
  predicate: (record: Item) => boolean,
): Record<string, Item> {
  return Object.fromEntries(Object.entries(records).filter(([, record]) => predicate(record)));
}

export function mapRecords<Item>(
  records: Record<string, Item>,
  transform: (record: Item) => Item,
): Record<string, Item> {
  return Object.fromEntries(Object.entries(records).map(([id, record]) => [id, transform(record)]));
}
