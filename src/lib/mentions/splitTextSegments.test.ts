import { splitTextSegments } from './splitTextSegments';

test('separates mentions and links from plain text', () => {
  const segments = splitTextSegments('@Mina Kim see example.com/plan.', [{ memberId: 'mina', label: '@Mina Kim' }]);

  expect(segments).toEqual([
    { kind: 'mention', text: '@Mina Kim', memberId: 'mina' },
    { kind: 'text', text: ' see ' },
    { kind: 'link', text: 'example.com/plan', url: 'https://example.com/plan' },
    { kind: 'text', text: '.' },
  ]);
});

test('prefers the longer of two labels that start together', () => {
  const segments = splitTextSegments('@Kim Lee', [
    { memberId: 'kim', label: '@Kim' },
    { memberId: 'lee', label: '@Kim Lee' },
  ]);

  expect(segments).toEqual([{ kind: 'mention', text: '@Kim Lee', memberId: 'lee' }]);
});

test('does not highlight a label inside an email address', () => {
  const segments = splitTextSegments('sales@Kim.com', [{ memberId: 'kim', label: '@Kim' }]);

  expect(segments).toEqual([{ kind: 'link', text: 'sales@Kim.com', url: 'mailto:sales@Kim.com' }]);
});
