import { days } from '@nestjs/throttler';
import type { TileIndex } from '@stopfolio/core/maps/tileSource';
import type { TileImage, TileProvider } from '../lookups/lookup-providers';
import { ProviderClient, type ProviderOptions } from '../lookups/provider-client';

const CACHE_BYTE_COUNT = 16 * 1024 * 1024;
const SIGNATURE_BYTE_COUNT = 12;
const IMAGE_SIGNATURES: [contentType: string, hexPattern: RegExp][] = [
  ['image/png', /^89504e470d0a1a0a/],
  ['image/jpeg', /^ffd8ff/],
  ['image/webp', /^52494646.{8}57454250/],
];

export class XyzTileClient implements TileProvider {
  private readonly client: ProviderClient<TileImage>;

  constructor(
    private readonly options: ProviderOptions,
    readonly attribution: string,
  ) {
    this.client = new ProviderClient({
      ...options,
      name: 'tiles',
      cacheTtlMs: days(7),
      cacheByteCount: CACHE_BYTE_COUNT,
      parseBody: parseTileImage,
    });
  }

  getTile(index: TileIndex): Promise<TileImage> {
    return this.client.getResult(
      this.options.url.replace(/\{([zxy])\}/g, (_placeholder, axis: keyof TileIndex) =>
        String(index[axis]),
      ),
    );
  }
}

/** The type comes from the bytes, so that the app's origin never serves a provider's HTML or SVG. */
function parseTileImage(bytes: Buffer): TileImage | undefined {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  const match = IMAGE_SIGNATURES.find(([, hexPattern]) => hexPattern.test(signature));
  return match && { bytes, contentType: match[0] };
}
