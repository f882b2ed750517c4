import { parsePackingList } from './parsePackingList';

test.each([
  [
    '- [ ] Socks\r\n• 1,5 l bottle; Adapter (EU, UK), Hat\n\n2. 3 shirts',
    ['Socks', '1,5 l bottle', 'Adapter (EU, UK)', 'Hat', '3 shirts'],
  ],
  ['Shirts\tToothbrush\nSocks\t\n\tSoap', ['Shirts', 'Toothbrush', 'Socks', 'Soap']],
  [
    'Item\tQty\tPacked\nShirts\t5\tFALSE\nPassport\t1\tTRUE\n\t\tFALSE',
    ['Shirts × 5', 'Passport ✓'],
  ],
  ['Shirts\t5\tFALSE\tSoap\t2\tTRUE', ['Shirts × 5', 'Soap × 2 ✓']],
  ['TRUE\tShirts\t5\tFALSE\tSoap', ['Shirts × 5 ✓', 'Soap']],
  ['Category,Item,Packed\nBeach,"Towel, large",x\n,Hat,', ['Beach/Towel, large ✓', 'Beach/Hat']],
  ['| Item | Qty |\n|---|---|\n| Socks | 5 pairs |', ['Socks, 5 pairs']],
  ['Clothes\tHealth\nHat\tPlasters', ['Clothes/Hat', 'Health/Plasters']],
  [
    '- [x] Passport\n☑️ Visa\n◦ Hat\n・傘\n•\tMap\n1.\tPen',
    ['Passport ✓', 'Visa ✓', 'Hat', '傘', 'Map', 'Pen'],
  ],
  [
    'Beach:\nSocks, 5 pairs\n## Tech\n☐ Cable\nCLOTHES\nHat',
    ['Beach/Socks, 5 pairs', 'Tech/Cable', 'CLOTHES/Hat'],
  ],
  ['Beach: towel, hat\nSocks: 5', ['Beach/towel', 'Beach/hat', 'Socks: 5']],
  ['Socks,5,Hat', ['Socks × 5', 'Hat']],
  ['Japan 2027\t\n\t\nItem\tQty\nShirts\t5.0\nSocks\t３\nTotal\t8', ['Shirts × 5', 'Socks × 3']],
  ['```tsv\nItem\tQty\n"Shirts\nwith collar"\t5\n```', ['Shirts with collar × 5']],
  ['## Beach\n| Item | Qty |\n| Towel | 2 |', ['Beach/Towel × 2']],
  ['Passport\nCharger\nItem\tQty\nSocks\t3', ['Passport', 'Charger', 'Socks × 3']],
  ['Hat\t2\nItem\tQty\nSocks\t3', ['Hat × 2', 'Socks × 3']],
  ['Hat\t\nMap\t\nPen\t\nItem\tQty\nSocks\t3', ['Hat', 'Map', 'Pen', 'Socks × 3']],
  ['Clothes', ['Clothes']],
  ['-5 °C sleeping bag', ['-5 °C sleeping bag']],
])('reads %j', (text, expectedItems) => {
  expect(
    parsePackingList(text, { category: '', knownCategories: ['Clothes', 'Health'] }).map(
      ({ category, name, packed }) => `${category && `${category}/`}${name}${packed ? ' ✓' : ''}`,
    ),
  ).toEqual(expectedItems);
});
