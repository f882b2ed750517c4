export interface AudioPlayer {
  /**
   * Stops the current clip and plays a bundled one. Resolves when it ends or is stopped, and
   * rejects when it cannot be loaded or played.
   */
  playClip(fileName: string): Promise<void>;
  stopClip(): void;
}
