import { useState } from "react";

/**
 * Returns `record`, or its last value once it is deleted, so that a screen keeps its content while
 * it animates out. Undefined means that the record never existed.
 */
export function useRetainedRecord<Value>(record: Value | undefined): Value | undefined {
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (record !== undefined && record !== retainedRecord) setRetainedRecord(record);
  return record ?? retainedRecord;
}
