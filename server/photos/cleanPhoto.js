import {MAX_PHOTO_BYTES} from '../../rules/input/accounts.js';
import {Refusal} from '../../rules/refusals/index.js';

const LONGEST_SIDE = 1024;
const MAX_MEGAPIXELS = 64;
// Not SVG or TIFF: no camera makes them, and their readers are riskier.
const READERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'];

export const photoTooLarge = () =>
  new Refusal('photo_too_large', {
    megabytes: MAX_PHOTO_BYTES / 2 ** 20,
    megapixels: MAX_MEGAPIXELS,
  });

// Loaded at the first upload, as most runs of the server see none.
async function loadSharp() {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({
    operation: READERS.map(reader => `VipsForeignLoad${reader}Buffer`),
  });
  return sharp;
}
let sharpLoaded;

// An upright, small JPEG. sharp writes no metadata, so the location is gone.
export async function cleanPhoto(bytes) {
  const sharp = await (sharpLoaded ??= loadSharp());
  try {
    return await sharp(bytes, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_MEGAPIXELS * 1e6,
    })
      .resize(LONGEST_SIDE, LONGEST_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error.message.includes('pixel limit')
      ? photoTooLarge()
      : new Refusal('photo_unreadable');
  }
}
