/** The little that we use of a package that ships no types. */
declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  interface TessBaseAPI {
    Init(folder: string, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetJSONText(): string;
  }

  export default function createCore(options: {
    wasmBinary: Uint8Array;
    printErr: (line: string) => void;
  }): Promise<{
    TessBaseAPI: new () => TessBaseAPI;
    destroy: (api: TessBaseAPI) => void;
    FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
  }>;
}
