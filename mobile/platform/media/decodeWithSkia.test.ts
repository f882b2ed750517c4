/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { detectPageCorners } from '@stopfolio/core/media/edges/detectPageCorners';
import { importAttachment, storeImage } from '@stopfolio/core/media/importAttachment';
import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import {
  createBlankImage,
  createTaggedPhoto,
  describePhoto,
  encodeJpeg,
} from '@stopfolio/dev/media/mediaFixtures';
import { drawPagePhoto, measureCornerError } from '@stopfolio/dev/media/pagePhotos';
import { phoneImageProcessor } from './phoneMedia';

jest.mock('react-native-fs', () => ({}));

// The library's test environment runs Skia itself, compiled to WebAssembly.
const imageProcessor = phoneImageProcessor;

async function readMeanColor(bytes) {
  const image = await imageProcessor.decodeImage(bytes);
  return [...(await image.readPixels({ width: 1, height: 1 })).data];
}

test('a GPS-tagged photo is stored upright and without metadata', async () => {
  const mediaFiles = new InMemoryFileStore();
  await importAttachment(
    { mediaFiles, imageProcessor },
    wrapBytes('view.jpg', await createTaggedPhoto()),
  );
  const expectedPhoto = { width: 200, height: 300, metadataKinds: [], isTopLeftRed: true };
  expect(await Promise.all([...mediaFiles.files.values()].map(describePhoto))).toEqual([
    expectedPhoto,
    expectedPhoto,
  ]);
});

test('a tilted page is found and rectified, leaving none of the brown table', async () => {
  const mediaFiles = new InMemoryFileStore();
  const photo = drawPagePhoto('wooden table', 5, { width: 360, height: 480 });
  const image = await imageProcessor.decodeImage(await encodeJpeg(photo));
  const corners = await detectPageCorners(image);
  expect(measureCornerError(corners, photo.corners)).toBeLessThan(0.02);
  const { mediaId } = await storeImage(mediaFiles, image, '', corners);
  const [red, , blue] = await readMeanColor(await mediaFiles.readFile(mediaId));
  expect(red - blue).toBeLessThan(8);
  expect(red).toBeLessThan(230);
});

test('transparent pixels become white, so that a bar code keeps its background', async () => {
  expect(await readMeanColor(await createBlankImage(8, 8, 'transparent').png().toBuffer())).toEqual(
    [255, 255, 255, 255],
  );
});

test('data that Skia cannot decode gives null', async () => {
  expect(await imageProcessor.decodeImage(new Uint8Array(64))).toBeNull();
});
