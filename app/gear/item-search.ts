import type { Category } from '@kitwarden/contract/categories';
import type { CalendarDate } from '@kitwarden/contract/dates';
import type { Item } from '@kitwarden/contract/items';
import type { Currency } from '@kitwarden/contract/money';
import {
  getSimilarityKeys,
  normalizeSerial,
} from '@kitwarden/contract/serials';
import type { ItemStatus } from '@kitwarden/contract/status';
import { foldText } from '@kitwarden/contract/text';
import { orderBy } from 'es-toolkit';
import { type AttentionReason, needsAttention } from './attention';

export const SORT_ORDERS = ['newest', 'name', 'purchaseDate', 'price'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ItemFilter {
  query: string;
  category: Category | null;
  kitId: string | null;
  status: ItemStatus | null;
  /** Only the items that have a price in it. */
  currency: Currency | null;
  attention: AttentionReason | null;
}

export const EMPTY_FILTER: ItemFilter = {
  query: '',
  category: null,
  kitId: null,
  status: null,
  currency: null,
  attention: null,
};

const SORTED_DIGIT_COUNT = 8;

interface SearchEntry {
  text: string;
  /** With numbers padded, so that "Battery 2" sorts before "Battery 10". */
  sortName: string;
  similarityKeys: string[];
}

// Items are immutable, so each is folded once and not at every keystroke.
const searchEntries = new WeakMap<Item, SearchEntry>();

/** Without separators, so that "xt5" finds "X-T5" and "70-200" finds "70–200". */
function foldSearchText(text: string): string {
  return foldText(normalizeSerial(text));
}

function getSearchEntry(item: Item): SearchEntry {
  let entry = searchEntries.get(item);
  if (!entry) {
    entry = {
      text: [item.name, item.manufacturer + item.model]
        .map(foldSearchText)
        .join(' '),
      sortName: foldText(item.name).replace(/\d+/g, digits =>
        digits.padStart(SORTED_DIGIT_COUNT, '0'),
      ),
      similarityKeys: item.serials.flatMap(getSimilarityKeys),
    };
    searchEntries.set(item, entry);
  }
  return entry;
}

function createQueryMatcher(query: string): (item: Item) => boolean {
  const words = query.split(/\s+/).map(foldSearchText);
  const serialPart = normalizeSerial(query);
  const queryKeys = getSimilarityKeys(serialPart);
  return item => {
    const { text, similarityKeys } = getSearchEntry(item);
    return (
      words.every(word => text.includes(word)) ||
      item.serials.some(serial => serial.includes(serialPart)) ||
      queryKeys.some(key => similarityKeys.includes(key))
    );
  };
}

export function filterItems(
  items: readonly Item[],
  filter: ItemFilter,
  today: CalendarDate,
): Item[] {
  const { category, kitId, status, currency, attention } = filter;
  const matchesQuery = createQueryMatcher(filter.query);
  return items.filter(
    item =>
      (category === null || item.category === category) &&
      (kitId === null || item.kitIds.includes(kitId)) &&
      (status === null || item.status === status) &&
      (currency === null ||
        (item.currency === currency && item.price !== null)) &&
      (attention === null || needsAttention(item, attention, today)) &&
      matchesQuery(item),
  );
}

export function sortItems(items: readonly Item[], order: SortOrder): Item[] {
  const getName = (item: Item): string => getSearchEntry(item).sortName;
  switch (order) {
    case 'newest':
      return orderBy(items, ['createdAt', getName], ['desc', 'asc']);
    case 'name':
      return orderBy(items, [getName], ['asc']);
    case 'purchaseDate':
      return orderBy(
        items,
        [item => item.purchaseDate ?? '', getName],
        ['desc', 'asc'],
      );
    case 'price':
      // Currencies cannot be compared, so each forms a group of its own.
      return orderBy(
        items,
        [
          item => item.price === null,
          item => item.currency ?? '',
          item => Number(item.price),
        ],
        ['asc', 'asc', 'desc'],
      );
  }
}
