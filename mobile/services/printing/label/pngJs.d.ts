/** png-js ships no type declarations. */
declare module 'png-js' {
  export default class PNG {
    constructor(fileBytes: Uint8Array);
    readonly width: number;
    readonly height: number;
    decodePixelsSync(): Uint8Array;
    copyToImageData(rgbaPixels: Uint8Array, decodedPixels: Uint8Array): void;
  }
}
