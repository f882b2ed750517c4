/** The package's `exports` field hides its own declarations. */
declare module 'tesseract-wasm' {
  export interface OCREngine {
    loadModel(model: ArrayBuffer): void;
    loadImage(image: ImageData): void;
    setVariable(name: string, value: string): void;
    getTextBoxes(unit: 'line' | 'word'): { text: string; confidence: number }[];
  }

  export function createOCREngine(options: { wasmBinary: ArrayBuffer }): Promise<OCREngine>;
}
