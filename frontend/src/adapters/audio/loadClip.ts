/** A module of `./clips` maps each MP3 path of one language to its data URL. */
type ClipTable = Record<string, { default: string }>;

// One chunk per language keeps the service worker's precache to 21 requests.
const CLIP_TABLE_LOADERS = import.meta.glob<ClipTable>('./clips/*.ts', { import: 'default' });

/** `fileName` is `phrase_<language>_<id>.mp3`. */
export async function loadClip(fileName: string): Promise<Blob> {
  const language = fileName.split('_')[1];
  const clipTable = (await CLIP_TABLE_LOADERS[`./clips/${language}.ts`]?.()) ?? {};
  const [, clip] = Object.entries(clipTable).find(([path]) => path.endsWith(`/${fileName}`)) ?? [];
  if (!clip) {
    throw new Error(`fileName (${fileName}) is not a bundled clip`);
  }
  const binaryText = atob(clip.default.slice(clip.default.indexOf(',') + 1));
  const bytes = Uint8Array.from(binaryText, character => character.charCodeAt(0));
  return new Blob([bytes], { type: 'audio/mpeg' });
}
