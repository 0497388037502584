// Hermes creates a platform collator on every `localeCompare` call.
const collator = new Intl.Collator();

/** Orders two texts alphabetically in the device's locale. */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}
