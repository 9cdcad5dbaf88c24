import { findContacts } from '@guidetally/domain/contacts';

test.each([
  ['Desk +44 20 7946 0958.', ['tel:+442079460958']],
  ['(202) 555-0143 or desk@lantern.example.', ['tel:2025550143', 'mailto:desk@lantern.example']],
  ['+44 (0)20 7946 0958', ['tel:+442079460958']],
  ['01.99.00.12.34', ['tel:0199001234']],
  ['020 7946 0958 / 020 7946 0959', ['tel:02079460958', 'tel:02079460959']],
  ['020 7946 0958, again 020-7946-0958', ['tel:02079460958']],
  ['Meet 2027-07-14 09:00, or 14.07.2027 09.00-12.30', []],
  ['Booking GT12345678, 24 people, 1250.00', []],
])('finds the contacts in %j', (text, expectedUrls) => {
  expect(findContacts(text).map(({ url }) => url)).toEqual(expectedUrls);
});
