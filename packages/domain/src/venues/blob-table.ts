// A blob table is an array of byte strings with random access and no parsing step. For N blobs it
// holds N + 1 little-endian uint32 offsets from the table's start, then the blobs.

const OFFSET_BYTE_COUNT = 4;

export function encodeBlobTable(blobs: Uint8Array[]): Uint8Array {
  let offset = (blobs.length + 1) * OFFSET_BYTE_COUNT;
  const table = new Uint8Array(blobs.reduce((byteCount, blob) => byteCount + blob.length, offset));
  const offsets = new DataView(table.buffer);
  offsets.setUint32(0, offset, true);
  blobs.forEach((blob, index) => {
    table.set(blob, offset);
    offset += blob.length;
    offsets.setUint32((index + 1) * OFFSET_BYTE_COUNT, offset, true);
  });
  return table;
}

function readOffset(table: Uint8Array, index: number): number {
  return new DataView(table.buffer, table.byteOffset, table.length).getUint32(
    index * OFFSET_BYTE_COUNT,
    true,
  );
}

export function countBlobs(table: Uint8Array): number {
  return readOffset(table, 0) / OFFSET_BYTE_COUNT - 1;
}

/** Returns a view of the concatenated blobs from `startIndex` up to, but excluding, `endIndex`. */
export function readBlobRange(table: Uint8Array, startIndex: number, endIndex: number): Uint8Array {
  const endOffset = readOffset(table, endIndex);
  if (endOffset > table.length) {
    throw new RangeError(`Blob offset ${endOffset} exceeds the table length ${table.length}`);
  }
  return table.subarray(readOffset(table, startIndex), endOffset);
}

export function readBlob(table: Uint8Array, index: number): Uint8Array {
  return readBlobRange(table, index, index + 1);
}
