import {
  EMPTY_FILTER,
  filterItems,
  sortItems,
} from '../../app/gear/item-search';

const ITEMS = [
  {
    name: 'Állvány',
    manufacturer: 'Manfrotto',
    model: '055',
    serials: ['AB1234X'],
    price: '9.00',
    currency: 'EUR',
  },
  {
    name: 'Derítő',
    manufacturer: '',
    model: '',
    serials: ['003021000450'],
    price: null,
    currency: null,
  },
  {
    name: 'boom mic',
    manufacturer: 'Røde',
    model: 'NTG5',
    serials: ['CR0481127'],
    price: '100.00',
    currency: 'EUR',
  },
];

test.each([
  ['állvány', ['Állvány']],
  ['allvany', ['Állvány']],
  ['derito', ['Derítő']],
  ['ntg5 rode', ['boom mic']],
  ['ab-12 34', ['Állvány']],
  ['S/N 3O21OOO45O', ['Derítő']],
  ['SCR0481127', ['boom mic']],
  ['ntg-5', ['boom mic']],
  ['tripod', []],
  ['  ', ['Állvány', 'Derítő', 'boom mic']],
])('a search for %j finds %j', (query, expectedNames) => {
  expect(
    filterItems(ITEMS, { ...EMPTY_FILTER, query }, '2027-01-08').map(
      item => item.name,
    ),
  ).toEqual(expectedNames);
});

test.each([
  ['name', ['Állvány', 'boom mic', 'Derítő']],
  ['price', ['boom mic', 'Állvány', 'Derítő']],
])('sorting by %s gives %j', (order, expectedNames) => {
  expect(sortItems(ITEMS, order).map(item => item.name)).toEqual(expectedNames);
});

test('numbers in names sort by value', () => {
  const batteries = ['Battery 10', 'Battery 2'].map(name => ({
    ...ITEMS[0],
    name,
  }));
  expect(sortItems(batteries, 'name').map(item => item.name)).toEqual([
    'Battery 2',
    'Battery 10',
  ]);
});
