import sharp from 'sharp';

const NAMES = { '100': 'red', '010': 'green', '001': 'blue', '111': 'white', '000': 'black' };

export const UPRIGHT = ['red', 'green', 'blue', 'white'];

/** The colour of each quarter's stored pixels, in reading order, whatever an orientation tag says. */
export async function corners(image) {
  const pixels = await sharp(image).resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [9, 14, 49, 54].map((index) => {
    const bits = Array.from(pixels.subarray(index * 3, index * 3 + 3), (level) => Number(level > 127));
    return NAMES[bits.join('')];
  });
}
