import { pickEditedFields } from '../../app/gear/edited-fields';

const ORIGINAL = {
  name: 'Body',
  serials: ['AB1234'],
  price: '400000.00',
  currency: 'HUF',
};

test('an edit holds only the fields that differ', () => {
  expect(
    pickEditedFields(ORIGINAL, {
      ...ORIGINAL,
      serials: ['AB1234'],
      name: 'Main body',
    }),
  ).toEqual({ name: 'Main body' });
});

test('a changed price is sent with its currency', () => {
  expect(
    pickEditedFields(ORIGINAL, { ...ORIGINAL, price: '410000.00' }),
  ).toEqual({ price: '410000.00', currency: 'HUF' });
});
