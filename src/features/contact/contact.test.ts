import fc from 'fast-check';

import { emailLink, phoneLink, webLink } from './contactLinks';
import { formatPhone } from './formatPhone';

test.each([
  ['+33199001234', '+33 1 99 00 12 34'],
  ['+44 (0)20 7946-0000', '+44 20 7946 0000'],
  ['+12025550123 x12', '+1 202 555 0123 ext. 12'],
  ['01 99 00 12 34', '01 99 00 12 34'],
  ['2222', '2222'],
  ['+33199001234 (mornings)', '+33199001234 (mornings)'],
  ['+33199001234 / 35', '+33199001234 / 35'],
  ['+49 30 231250 / 51', '+49 30 231250 / 51'],
])('the phone number %j reads %j', (phone, text) => {
  expect(formatPhone(phone)).toBe(text);
});

test.each([
  [' +33 1.99.00.12.34 ', 'tel:+33199001234'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+44) 20 7946 0000', 'tel:+442079460000'],
  ['(202) 555–0123 ext. 12', 'tel:2025550123,12'],
  ['Tel: 030/23125000', 'tel:03023125000'],
  ['０３－１２３４－５６７８', 'tel:0312345678'],
  ['112', 'tel:112'],
  ['2222 / 2223', null],
  ['020 7946 0000/1', null],
  ['020 7946 0000, 020 7946 0001', null],
  ['*21*0123#', null],
  ['Ask at the desk', null],
])('the phone number %j dials %j', (phone, link) => {
  expect(phoneLink(phone)).toBe(link);
});

test.each([
  [' desk@example.org ', 'mailto:desk@example.org'],
  ['mailto:desk+map@example.org', 'mailto:desk%2Bmap@example.org'],
  ['desk@example.org?subject=x&body=y', 'mailto:desk@example.org%3Fsubject%3Dx%26body%3Dy'],
  ['desk@example.org?bcc=other@example.org', null],
  ['desk\ud800@example.org', null],
  ['Ask at the desk', null],
])('the address %j mails %j', (email, link) => {
  expect(emailLink(email)).toBe(link);
});

test.each([
  ['http://example.org', 'http://example.org'],
  [' HTTPS://example.org/Menu of the day.pdf', 'https://example.org/Menu%20of%20the%20day.pdf'],
  ['https://example.org/a%20b?c=d#e', 'https://example.org/a%20b?c=d#e'],
  ['www.example.org', 'https://www.example.org'],
  ['javascript:alert(1)//https://example.org', null],
  ['file:///menu.pdf', null],
  ['tel:112', null],
  ['httpx://example.org', null],
  ['//example.org', null],
  ['https://', null],
])('the link %j opens %j', (url, link) => {
  expect(webLink(url)).toBe(link);
});

test('no text yields a link of another kind', () => {
  const piece = fc.constantFrom(
    'http',
    's',
    '://',
    'www.',
    'a',
    '@',
    '+',
    '12',
    '?',
    '#',
    '\n',
    ' ',
  );
  const text = fc.array(fc.oneof(piece, piece, fc.string())).map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, (value) => {
      expect(webLink(value) ?? '').toMatch(/^(https?:\/\/\S+)?$/);
      expect(phoneLink(value) ?? '').toMatch(/^(tel:\+?\d+(,\d+)?)?$/);
      expect(emailLink(value) ?? '').toMatch(/^(mailto:[^?&#,@\s]+@[^?&#,@\s]+)?$/);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
