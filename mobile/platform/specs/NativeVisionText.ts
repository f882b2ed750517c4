import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Pixels of the upright image, with the origin at its top left. */
export type VisionFrame = { left: number; top: number; width: number; height: number };
export type VisionPoint = { x: number; y: number };

export type VisionLine = {
  text: string;
  frame: VisionFrame;
  /** Top left, top right, bottom right, bottom left. */
  cornerPoints: VisionPoint[];
};

/** The subset of ML Kit's result that Vision can fill. Vision has no paragraphs: one block. */
export type VisionResult = { text: string; blocks: { lines: VisionLine[] }[] };

export interface Spec extends TurboModule {
  /**
   * `fileUrl` must be a `file://` URL. `languageTags` are BCP 47 tags in priority order; tags that
   * the system does not support are ignored, and with none left Vision detects the language.
   */
  recognizeText(fileUrl: string, languageTags: string[]): Promise<VisionResult>;
}

/** Null on Android, which uses ML Kit. */
export default TurboModuleRegistry.get<Spec>('VisionText');
