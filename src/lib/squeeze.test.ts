import { squeeze, unsqueeze } from './squeeze';

test('text in any script comes back as it was, and is stored as ASCII', async () => {
  const values = [
    '',
    '女子トイレ',
    'Café\n\u0000\u0080😀',
    '\ud83d',
    '\\u00e9',
    'ж'.repeat(20_000),
  ];
  const text = await squeeze(values);
  expect(text).toMatch(/^[\w+/=\n]+$/);
  expect(unsqueeze(text).map((read) => read())).toEqual(values);
});

test('other work runs before a long series is done', async () => {
  const order = [];
  setTimeout(() => order.push('touch'));
  await squeeze(
    (function* () {
      yield order.push('first');
      yield order.push('last');
    })(),
  );
  expect(order).toEqual(['first', 'touch', 'last']);
});
