import { newsCategories, orderNews } from './newsOrder';

test('important items come first, then the newest, whatever offset their times have', () => {
  const items = [
    { id: 'tokyo', type: 'news', publishedAt: '2026-03-02T08:00:00+09:00' },
    { id: 'old-alert', type: 'important', publishedAt: '2025-01-01T00:00:00Z' },
    { id: 'london', type: 'event', publishedAt: '2026-03-01T23:30:00Z' },
    { id: 'alert', type: 'important', publishedAt: '2025-06-01T00:00:00Z' },
  ];
  expect(orderNews(items).map(({ id }) => id)).toEqual(['alert', 'old-alert', 'london', 'tokyo']);
});

test('only categories with news get a tab, in the order of the location', () => {
  const categories = [
    { id: 'security', sortOrder: 3 },
    { id: 'restrooms', sortOrder: 2 },
    { id: 'food', sortOrder: 1 },
  ];
  const items = [{ categoryId: 'security' }, { categoryId: 'food' }, { categoryId: 'removed' }];
  expect(newsCategories(categories, items).map(({ id }) => id)).toEqual(['food', 'security']);
});
