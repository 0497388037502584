// A route cannot return a value, so the picker reports to the field named in its parameters.

type PickListener = (venueId: string) => void;

const listenersByFieldId = new Map<string, PickListener>();

/** Returns the function that unsubscribes. */
export function subscribeToPick(fieldId: string, listener: PickListener): () => void {
  listenersByFieldId.set(fieldId, listener);
  return () => listenersByFieldId.delete(fieldId);
}

/** An empty `venueId` clears the field. */
export function reportPick(fieldId: string | undefined, venueId: string): void {
  if (fieldId !== undefined) listenersByFieldId.get(fieldId)?.(venueId);
}
