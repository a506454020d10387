import { formatAmount, formatAmountInput, parseAmount } from './amount';

test.each([
  ['1,250.50', '1250.50'],
  ['1250.5', '1250.5'],
  [' 1 250 ', '1250'],
  ['1,25,000', '125000'],
  ['.5', '0.5'],
  ['007.', '7'],
  ['１，２５０', '1250'],
  ['999,999,999,999.99', '999999999999.99'],
])('parseAmount reads %j as %s', (text, expectedAmount) => {
  expect(parseAmount(text, 'USD', '.').amount).toBe(expectedAmount);
});

test.each([
  ['1.250,50', '1250.50'],
  ['1\u202f250,5', '1250.5'],
  ['1.250', '1250'],
])('parseAmount reads %j as %s on a phone with a decimal comma', (text, expectedAmount) => {
  expect(parseAmount(text, 'EUR', ',').amount).toBe(expectedAmount);
});

test.each([
  [' ', 'USD', 'empty'],
  ['0.00', 'USD', 'notPositive'],
  ['-5', 'USD', 'notPositive'],
  ['$20', 'KRW', 'notNumeric'],
  ['1e3', 'USD', 'notNumeric'],
  ['12,50', 'USD', 'separators'],
  ['0,125', 'USD', 'separators'],
  ['1.250,50', 'USD', 'separators'],
  ['1.250', 'USD', 'tooPrecise'],
  ['1000.5', 'KRW', 'tooPrecise'],
  ['1,000,000,000,000', 'USD', 'tooLarge'],
])('parseAmount refuses %j in %s as %s', (text, currency, expectedError) => {
  expect(parseAmount(text, currency, '.')).toEqual({ amount: null, error: expectedError });
});

test.each(['.', ','] as const)('formatAmountInput round-trips with the decimal separator %j', (separator) => {
  expect(parseAmount(formatAmountInput('1234567.80', separator), 'USD', separator).amount).toBe('1234567.80');
});

test.each([
  ['1250.5', 'USD', '$1,250.50'],
  ['125000', 'KRW', '₩125,000'],
  ['999999999999.999', 'USD', '$999,999,999,999.999'],
])('formatAmount shows %s %s without rounding', (amount, currency, expectedText) => {
  expect(formatAmount(amount, currency)).toBe(expectedText);
});
