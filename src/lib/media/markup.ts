import { clampFraction, type Point, type Size } from './geometry';

export type MarkupTool = 'pen' | 'arrow' | 'circle';

/** Coordinates are fractions (0 to 1) of the photo's width and height, so a stroke is drawn the same at any size. */
export type Stroke = { tool: MarkupTool; color: string; start: Point; points: Point[] };

const STROKE_WIDTH_PER_LONG_EDGE = 0.011;
const ARROW_HEAD_LENGTH_IN_STROKE_WIDTHS = 6;
const ARROW_HEAD_ANGLE = Math.PI / 5;
const MIN_SHAPE_EXTENT = 0.02;

export function normalizePoint({ x, y }: Point, size: Size): Point {
  return { x: clampFraction(x / size.width), y: clampFraction(y / size.height) };
}

/** The pen keeps every point. An arrow or a circle keeps only its end point. */
export function extendStroke(stroke: Stroke, point: Point): Stroke {
  return { ...stroke, points: stroke.tool === 'pen' ? [...stroke.points, point] : [point] };
}

/** A tap with the pen is a dot. A tap with the arrow or circle tool has no shape. */
export function isStrokeVisible({ tool, start, points }: Stroke): boolean {
  const end = points.at(-1) ?? start;
  return tool === 'pen' || Math.hypot(end.x - start.x, end.y - start.y) >= MIN_SHAPE_EXTENT;
}

export function rotateStrokeClockwise(stroke: Stroke): Stroke {
  const rotatePoint = ({ x, y }: Point): Point => ({ x: 1 - y, y: x });
  return { ...stroke, start: rotatePoint(stroke.start), points: stroke.points.map(rotatePoint) };
}

export function getStrokeWidth(size: Size): number {
  return Math.max(size.width, size.height) * STROKE_WIDTH_PER_LONG_EDGE;
}

/** Returns the SVG path data of `stroke` on a photo that is drawn at `size`. */
export function buildStrokePath(stroke: Stroke, size: Size): string {
  const scalePoint = ({ x, y }: Point): Point => ({ x: x * size.width, y: y * size.height });
  const start = scalePoint(stroke.start);
  const points = stroke.points.map(scalePoint);
  const end = points.at(-1) ?? start;
  switch (stroke.tool) {
    case 'pen':
      return buildPenPath(start, points.length > 0 ? points : [start]);
    case 'arrow':
      return buildArrowPath(start, end, getStrokeWidth(size) * ARROW_HEAD_LENGTH_IN_STROKE_WIDTHS);
    case 'circle':
      return buildEllipsePath(start, end);
  }
}

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Each touch sample is the control point of a curve between two midpoints, which smooths the line. */
function buildPenPath(start: Point, points: Point[]): string {
  const curves = points.map(
    (point, index) => `Q${formatPoint(point)} ${formatPoint(getMidpoint(point, points[index + 1] ?? point))}`,
  );
  return `M${formatPoint(start)} ${curves.join(' ')}`;
}

function buildArrowPath(tail: Point, tip: Point, maxHeadLength: number): string {
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = Math.min(maxHeadLength, Math.hypot(tail.x - tip.x, tail.y - tip.y) / 2);
  const formatHeadEnd = (angle: number): string =>
    formatPoint({ x: tip.x + headLength * Math.cos(angle), y: tip.y + headLength * Math.sin(angle) });
  const shaft = `M${formatPoint(tail)} L${formatPoint(tip)}`;
  const head = `M${formatHeadEnd(shaftAngle - ARROW_HEAD_ANGLE)} L${formatPoint(tip)} L${formatHeadEnd(shaftAngle + ARROW_HEAD_ANGLE)}`;
  return `${shaft} ${head}`;
}

function buildEllipsePath(corner: Point, oppositeCorner: Point): string {
  const center = getMidpoint(corner, oppositeCorner);
  const radii = formatPoint({ x: Math.abs(center.x - corner.x), y: Math.abs(center.y - corner.y) });
  const firstVertex = formatPoint({ x: corner.x, y: center.y });
  const secondVertex = formatPoint({ x: oppositeCorner.x, y: center.y });
  return `M${firstVertex} A${radii} 0 1 0 ${secondVertex} A${radii} 0 1 0 ${firstVertex} Z`;
}
