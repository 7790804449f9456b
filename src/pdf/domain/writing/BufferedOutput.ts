import type { FileWriter } from '@/services/types';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

const BUFFER_BYTES = 64 * 1024;
const MAX_APPEND_BYTES = 1024 * 1024;

/** Joins small writes into one native call and splits large ones. */
export class BufferedOutput {
  /** The file offset of the next write. */
  offset = 0;
  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private bufferedByteCount = 0;

  constructor(
    private readonly file: FileWriter,
    private readonly signal: AbortSignal,
  ) {}

  async writeBytes(bytes: Uint8Array): Promise<void> {
    this.offset += bytes.length;
    if (this.bufferedByteCount + bytes.length > BUFFER_BYTES) {
      await this.flushBuffer();
    }
    if (bytes.length <= BUFFER_BYTES) {
      this.buffer.set(bytes, this.bufferedByteCount);
      this.bufferedByteCount += bytes.length;
    } else {
      await this.appendBlocks(bytes);
    }
  }

  async flushBuffer(): Promise<void> {
    await this.appendBlocks(this.buffer.subarray(0, this.bufferedByteCount));
    this.bufferedByteCount = 0;
  }

  private async appendBlocks(bytes: Uint8Array): Promise<void> {
    for (let start = 0; start < bytes.length; start += MAX_APPEND_BYTES) {
      await yieldAndCheckCancellation(this.signal);
      await this.file.append(bytes.subarray(start, start + MAX_APPEND_BYTES));
    }
  }
}
