/** The `select` option of a query whose response is `{ items }`. */
export function selectItems<Item>(response: { items: Item[] }): Item[] {
  return response.items;
}
