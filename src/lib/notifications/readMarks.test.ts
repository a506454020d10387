import { applyReadMarks, subtractReadMarks } from './readMarks';

const NOTIFICATIONS = [
  { id: 'newer', read: false, createdAt: '2027-01-08T09:00:00.250000Z' },
  { id: 'older', read: false, createdAt: '2027-01-08T09:00:00Z' },
];

test('a mark with an id reads only that notification', () => {
  expect(applyReadMarks(NOTIFICATIONS, [{ id: 'newer' }]).map(({ read }) => read)).toEqual([true, false]);
});

test('a mark with an instant leaves later notifications unread', () => {
  expect(applyReadMarks(NOTIFICATIONS, [{ until: '2027-01-08T09:00:00Z' }]).map(({ read }) => read)).toEqual([
    false,
    true,
  ]);
});

test('the unread count never falls below zero', () => {
  expect(subtractReadMarks(1, [{ id: 'newer' }, { id: 'older' }])).toBe(0);
});
