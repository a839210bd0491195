import { barcodeKey, cleanScan, codeForNewItem, keysToTry, toGtin } from '../barcode';

test.each([
  ['UPC-A', '036000291452', '00036000291452'],
  ['UPC-A read as EAN-13', '0036000291452', '00036000291452'],
  ['GTIN-14', '00036000291452', '00036000291452'],
  ['EAN-8', '96385074', '00000096385074'],
  ['UPC-E ending in 0 to 2', '04252614', '00042100005264'],
  ['UPC-E ending in 3', '01234531', '00012300000451'],
  ['UPC-E ending in 4', '01234543', '00012340000053'],
  ['UPC-E ending in 5 to 9', '04124498', '00041244000098'],
])('%s: %s is keyed as %s', (_, code, key) => {
  expect(barcodeKey(code)).toBe(key);
});

test.each(['012345', '12345', '036000291453', 'Shelf-a'])('%s is exact text', (code) => {
  expect(toGtin(code)).toBeNull();
  expect(keysToTry(code)).toEqual([code]);
});

test.each([' 4006381333931 ', ']E04006381333931\r\n', '4006381333931\t'])(
  'a scanner’s %j is the camera’s code',
  (raw) => {
    expect(cleanScan(raw)).toBe('4006381333931');
  },
);

test.each([
  '(01)04006381333931(10)LOT7',
  '010400638133393117270102',
  'https://example.com/01/04006381333931/10/LOT7',
])('%s is tried as it stands, then by the GTIN that a new item gets', (code) => {
  expect(keysToTry(code)).toEqual([code, '04006381333931']);
  expect(codeForNewItem(code)).toBe('04006381333931');
});

test('a GS1 code with a wrong check digit is kept whole', () => {
  expect(codeForNewItem('(01)04006381333932(10)A')).toBe('(01)04006381333932(10)A');
});
