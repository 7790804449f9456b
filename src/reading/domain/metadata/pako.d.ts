// pako 1 ships no type declarations.
declare module 'pako' {
  export class Inflate {
    constructor(options: { chunkSize: number });
    onData: (chunk: Uint8Array) => void;
    push(bytes: Uint8Array, isLastChunk: boolean): boolean;
  }
}
