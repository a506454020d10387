import {
  buildStrokePath,
  extendStroke,
  isStrokeVisible,
  normalizePoint,
  rotateStrokeClockwise,
  type MarkupTool,
  type Stroke,
} from './markup';

const SIZE = { width: 1000, height: 500 };

const buildStroke = (tool: MarkupTool, points = [{ x: 0.6, y: 0.6 }]): Stroke => ({
  tool,
  color: 'red',
  start: { x: 0.2, y: 0.2 },
  points,
});

test('keeps a point outside the photo on its edge', () => {
  expect(normalizePoint({ x: -30, y: 900 }, SIZE)).toEqual({ x: 0, y: 1 });
});

test('the pen keeps every point', () => {
  expect(extendStroke(buildStroke('pen'), { x: 1, y: 1 }).points).toHaveLength(2);
});

test('an arrow keeps only its last point', () => {
  expect(extendStroke(buildStroke('arrow'), { x: 1, y: 1 }).points).toEqual([{ x: 1, y: 1 }]);
});

test.each<[MarkupTool, boolean]>([
  ['pen', true],
  ['arrow', false],
  ['circle', false],
])('a tap with the %s is visible: %s', (tool, expected) => {
  expect(isStrokeVisible(buildStroke(tool, []))).toBe(expected);
});

test('a pen path starts and ends at the touch points', () => {
  const stroke = buildStroke('pen', [
    { x: 0.4, y: 0.2 },
    { x: 0.6, y: 0.6 },
  ]);

  expect(buildStrokePath(stroke, SIZE)).toBe('M200 100 Q400 100 500 200 Q600 300 600 300');
});

test('an arrow has a symmetric head at the end of the drag', () => {
  const stroke = buildStroke('arrow', [{ x: 0.6, y: 0.2 }]);

  expect(buildStrokePath(stroke, SIZE)).toBe('M200 100 L600 100 M546.6 138.8 L600 100 L546.6 61.2');
});

test('a circle is inscribed in the dragged rectangle', () => {
  expect(buildStrokePath(buildStroke('circle'), SIZE)).toBe('M200 200 A200 100 0 1 0 600 200 A200 100 0 1 0 200 200 Z');
});

test('a clockwise rotation moves the top left corner to the top right', () => {
  expect(rotateStrokeClockwise(buildStroke('pen', [{ x: 0, y: 0 }])).points).toEqual([{ x: 1, y: 0 }]);
});
