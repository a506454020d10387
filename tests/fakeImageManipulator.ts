/** A stand-in for expo-image-manipulator that tracks only sizes. Register it with `jest.mock`. */
type Size = { width: number; height: number };

const CAMERA_PHOTO_SIZE: Size = { width: 4000, height: 3000 };

/** The JPEG size at quality 1. The fake file adapter reads a file's size from its URI. */
export const encoder = { bytesPerPixel: 0.2 };

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri: string) {
    const [, width, height] = /(\d+)x(\d+)\.jpg/.exec(uri) ?? [];
    let size = width ? { width: Number(width), height: Number(height) } : CAMERA_PHOTO_SIZE;
    return {
      release() {},
      resize: (nextSize: Size) => void (size = nextSize),
      rotate(degrees: number) {
        if (degrees % 180 !== 0) size = { width: size.height, height: size.width };
      },
      renderAsync: async () => createImage(size),
    };
  },
};

function createImage({ width, height }: Size) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ compress }: { compress: number }) {
      const byteCount = Math.round(width * height * encoder.bytesPerPixel * compress);
      return { width, height, uri: `file:///${width}x${height}.jpg?size=${byteCount}` };
    },
  };
}
