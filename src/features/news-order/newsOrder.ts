import type { Category, NewsItem } from '@/types/venue';

/** Important items first, then newest first. */
export function orderNews(items: readonly NewsItem[]): NewsItem[] {
  return items
    .map((item) => ({
      item,
      pinned: Number(item.type === 'important'),
      time: Date.parse(item.publishedAt),
    }))
    .sort((a, b) => b.pinned - a.pinned || b.time - a.time || (a.item.id < b.item.id ? -1 : 1))
    .map(({ item }) => item);
}

/** The categories that have news, in the location's order. */
export function newsCategories(categories: Category[], items: readonly NewsItem[]): Category[] {
  const used = new Set(items.map((item) => item.categoryId));
  return categories.filter(({ id }) => used.has(id)).sort((a, b) => a.sortOrder - b.sortOrder);
}
