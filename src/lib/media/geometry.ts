export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** Returns the largest size with the aspect ratio of `content` that fits in `container`. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Scales `size` down to whole pixels so that its long edge is at most `maxLongEdge`. It never scales up. */
export function limitLongEdge(size: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(size.width, size.height));
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

/** Returns `size` after a rotation by a multiple of 90 degrees. */
export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Returns the smallest size with the aspect ratio of `content` that covers `container`. */
export function coverSize(content: Size, container: Size): Size {
  const scale = Math.max(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
