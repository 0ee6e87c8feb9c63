import { format } from 'date-fns/format';
import { screen } from 'expo-router/testing-library';

import * as sample from '@/services/venueSample';

import { contentVenue } from '../support/contentVenue';
import { renderApp } from '../support/renderApp';

const venue = contentVenue('sample-campus', { location: { timezone: 'Europe/Newtown' } });
const concert = venue.newsItems.find(({ id }) => id === 'concert');

beforeEach(() => {
  jest.spyOn(sample, 'sampleVenue').mockReturnValue(venue);
  jest.spyOn(sample, 'sampleNews').mockReturnValue({ items: [concert], ids: new Set(['concert']) });
});

test('in a zone that the phone lacks, a profile has hours but no status', async () => {
  await renderApp('/space?spaceId=library');
  expect(await screen.findAllByText('08:00–18:00')).toHaveLength(5);
  expect(screen.queryByTestId('open-status')).toBeNull();
});

test("in a zone that the phone lacks, an event has the phone's time", async () => {
  await renderApp('/article?newsId=concert');
  expect(
    await screen.findByText(format(concert.eventStart, 'EEE d MMM yyyy, HH:mm')),
  ).toBeOnTheScreen();
});
