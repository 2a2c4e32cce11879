import { Readable } from 'node:stream';
import { arrayBuffer } from 'node:stream/consumers';

type ReadRange = (range: { start: number; end: number }) => Promise<Readable>;

/** As much of a Blob as it takes to inspect a file: slices, each fetched when it is read. */
export class RemoteBlob extends Blob {
  constructor(
    private readonly read: ReadRange,
    private readonly sizeBytes: number,
    private readonly offset = 0,
  ) {
    super([]);
  }

  // @ts-expect-error -- Node's types call it a field, but it is a getter
  override get size() {
    return this.sizeBytes;
  }

  override slice(start = 0, end = this.size) {
    return new RemoteBlob(this.read, Math.max(0, Math.min(end, this.size) - start), this.offset + start);
  }

  override arrayBuffer() {
    return arrayBuffer(this.#chunks());
  }

  override stream() {
    return Readable.toWeb(Readable.from(this.#chunks()));
  }

  async *#chunks(): AsyncGenerator<Buffer> {
    if (this.size > 0) yield* await this.read({ start: this.offset, end: this.offset + this.size - 1 });
  }
}
