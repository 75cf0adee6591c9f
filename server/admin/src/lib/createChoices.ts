/** Returns the choices of a select input, each named by the translation `<keyPrefix>.<id>`. */
export function createChoices(
  keyPrefix: string,
  ids: readonly string[],
): { id: string; name: string }[] {
  return ids.map((id) => ({ id, name: `${keyPrefix}.${id}` }));
}
