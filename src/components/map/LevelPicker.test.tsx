import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { VenueMapContext } from '@/hooks/useVenueMap';
import { translator } from '@/i18n/translator';

import { makeVenue } from '../../../tests/support/makeVenue';
import { LevelPicker } from './LevelPicker';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

function show(floors, props = {}) {
  render(
    <I18nextProvider i18n={translator}>
      <VenueMapContext value={makeVenue({ floors })}>
        <LevelPicker floorId="f0" {...props} />
      </VenueMapContext>
    </I18nextProvider>,
  );
}
const names = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

test('floors read from the highest down, by their own labels', () => {
  show([10, -1, 0.5, 2, 0].map((level) => ({ level, label: String(level) })));
  expect(names()).toEqual(['10', '2', '0.5', '0', '-1']);
  show([
    { level: 0, label: '1F' },
    { level: 1, label: '2F' },
  ]);
  expect(names()).toEqual(['2F', '1F']);
});

test.each([
  [380, 'All 14 floors'],
  [150, 'Change floor, now Level 0'],
])('on a map %i points high, "%s" lists 14 levels with their counts', (room, name) => {
  const onChange = jest.fn();
  const floors = Array.from({ length: 14 }, (_, level) => ({ level }));
  show(floors, { room, onChange, counts: new Map([['f13', 3]]) });
  fireEvent.press(screen.getByRole('button', { name }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Level 13, 3 found' })[0]);
  expect(onChange.mock.calls).toEqual([['f13']]);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
