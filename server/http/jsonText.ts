export function serializeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

const jsonByItem = new WeakMap<object, string>();

function stringifyOnce(item: object): string {
  let json = jsonByItem.get(item);
  if (json === undefined) {
    json = JSON.stringify(item);
    jsonByItem.set(item, json);
  }
  return json;
}

/** Stringifies a list of immutable items that many responses share, each item only once. */
export function stringifySharedItems(items: object[]): string {
  return `[${items.map(stringifyOnce).join()}]`;
}

/** Stringifies the non-empty `object` with more properties, whose values are already JSON. */
export function stringifyWithProperties(
  object: object,
  jsonByName: Record<string, string>,
): string {
  let text = JSON.stringify(object).slice(0, -1);
  for (const [name, json] of Object.entries(jsonByName)) {
    text += `,"${name}":${json}`;
  }
  return `${text}}`;
}
