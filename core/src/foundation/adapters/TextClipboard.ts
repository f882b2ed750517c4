export interface TextClipboard {
  writeText(text: string): Promise<void>;
  readText(): Promise<string>;
}
