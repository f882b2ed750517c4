import { expect, type Page } from '@playwright/test';
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import type { RecordInput } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { addCalendarDays } from '@stopfolio/core/foundation/time/calendarDates';
import sharp from 'sharp';
import { createTripFixture } from '../../dev/testing/storeFixtures';

const ZOOM = 16;
const TILE_SIDE_PX = 256;
const SNAPSHOT_PIXEL_RATIO = 2;
/** Mean difference per channel, of 255, that JPEG and resampling may cause. */
const MAX_MEAN_DIFFERENCE = 3;

/** A date relative to the real one, which is where the fake forecast begins. */
export function getDateAfter(dayCount: number) {
  return addCalendarDays(new Date().toISOString().slice(0, 10), dayCount);
}

/** Seeds an upcoming trip, and opens its first card, or else `tab`. */
export function seedTrip(
  {
    stops = [],
    cards = [],
  }: { stops?: Partial<RecordInput<'stop'>>[]; cards?: Partial<RecordInput<'card'>>[] },
  tab = 'route',
) {
  return async (store: RecordStore) => {
    const { id: tripId } = await createTripFixture(store, {
      startDate: getDateAfter(3),
      endDate: getDateAfter(60),
    });
    const [card] = await store.runTransaction(transaction => {
      stops.forEach((stop, order) =>
        transaction.createRecord('stop', {
          tripId,
          order,
          name: 'Stop',
          arrive: getDateAfter(3),
          depart: getDateAfter(5),
          ...stop,
        }),
      );
      return cards.map(fields =>
        transaction.createRecord('card', { tripId, type: 'hotel', title: 'Inn', ...fields }),
      );
    });
    return card ? `/cards/${card.id}` : `/trips/${tripId}/${tab}`;
  };
}

export function getSnapshot(page: Page) {
  return page.getByTestId('map-snapshot').filter({ visible: true }).last();
}

export function waitForStreetMap(page: Page) {
  return expect(page.getByTestId('street-map').last()).toHaveAttribute('aria-busy', 'false', {
    timeout: 60_000,
  });
}

/** Compares the visible snapshot with the server's tiles around `center`, and with those nearby. */
export async function expectServedTiles(page: Page, origin: string, center: Coordinates) {
  const dataUrl = await getSnapshot(page)
    .locator('img')
    .evaluate(async (image: HTMLImageElement, pixelRatio) => {
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.naturalWidth / pixelRatio,
        height: image.naturalHeight / pixelRatio,
      });
      canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    }, SNAPSHOT_PIXEL_RATIO);
  const png = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  expect(await measureTileDifference(png, origin, center)).toBeLessThan(MAX_MEAN_DIFFERENCE);
  const nextTileCenter = { lat: center.lat, lon: center.lon + 360 / 2 ** ZOOM };
  expect(await measureTileDifference(png, origin, nextTileCenter)).toBeGreaterThan(
    MAX_MEAN_DIFFERENCE,
  );
}

function decodeImage(bytes: Buffer | ArrayBuffer) {
  return sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
}

/** Uses the slippy map formula rather than the app's projection. */
async function measureTileDifference(png: Buffer, origin: string, { lat, lon }: Coordinates) {
  const {
    data,
    info: { width, height },
  } = await decodeImage(png);
  const worldSidePx = TILE_SIDE_PX * 2 ** ZOOM;
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  const left = Math.round(((lon + 180) / 360) * worldSidePx - width / 2);
  const top = Math.round(((1 - mercatorY / Math.PI) / 2) * worldSidePx - height / 2);
  const tiles: Record<string, Buffer> = {};
  let differenceSum = 0;
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const [x, y] = [left + (pixelIndex % width), top + Math.floor(pixelIndex / width)];
    const url = `${origin}/tiles/${ZOOM}/${Math.floor(x / TILE_SIDE_PX)}/${Math.floor(y / TILE_SIDE_PX)}`;
    tiles[url] ??= (await decodeImage(await (await fetch(url)).arrayBuffer())).data;
    const tileOffset = ((y % TILE_SIDE_PX) * TILE_SIDE_PX + (x % TILE_SIDE_PX)) * 3;
    for (let channel = 0; channel < 3; channel++) {
      differenceSum += Math.abs(
        data[pixelIndex * 3 + channel]! - tiles[url][tileOffset + channel]!,
      );
    }
  }
  return differenceSum / data.length;
}
