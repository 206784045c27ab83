import jpeg from 'jpeg-js';
import piexif from 'piexifjs';

export const CAMERA_NAME = 'Pocket Camera 3';

/**
 * A camera's file: grainy pixels that lie on their side, red on the left and blue on the right,
 * with a location and a tag that says to turn them. Upright, it is tall and red on top.
 */
export function sidewaysJpeg(width = 2400, height = 1800) {
  const data = Buffer.alloc(width * height * 4, 255);
  let seed = 1;
  for (let pixel = 0; pixel < width * height; pixel++) {
    seed = (seed * 48271) % 2147483647;
    const grain = seed % 90;
    const left = pixel % width < width / 2;
    data[pixel * 4] = grain + (left ? 160 : 0);
    data[pixel * 4 + 1] = grain;
    data[pixel * 4 + 2] = grain + (left ? 0 : 160);
  }
  const exif = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: 6, [piexif.ImageIFD.Model]: CAMERA_NAME },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: [48, 24, 15].map((part) => [part, 1]),
    },
  });
  const pixels = jpeg.encode({ data, width, height }, 85).data.toString('latin1');
  const buffer = Buffer.from(piexif.insert(exif, pixels), 'latin1');
  return { name: 'wall.jpg', mimeType: 'image/jpeg', buffer };
}

/** A JPEG's size, and whether it is red or blue near its top right and bottom left corners. */
export function describeJpeg(bytes: Uint8Array) {
  const { width, height, data } = jpeg.decode(bytes);
  const colorAt = (x: number, y: number) => {
    const offset = (y * width + x) * 4;
    return data[offset]! > data[offset + 2]! ? 'red' : 'blue';
  };
  return { width, height, topRight: colorAt(width - 9, 9), bottomLeft: colorAt(9, height - 9) };
}

/** One transparent pixel. */
export const clearPng = {
  name: 'topo.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=',
    'base64',
  ),
};
