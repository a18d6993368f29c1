import { extractVinFromBarcode, suggestMake, suggestModelYear } from './vin';

describe('extractVinFromBarcode', () => {
  test.each([
    ['a leading I', 'IJHLRD77874C026456', 'JHLRD77874C026456'],
    ['lower case and a line break', '5fnrl38488b411196\n', '5FNRL38488B411196'],
    ['other fields', 'MODEL,JYARJ12E97A021125,2007', 'JYARJ12E97A021125'],
    ['a trailing checksum character', 'JYARJ12E97A021125K', 'JYARJ12E97A021125'],
    ['no valid check digit', 'IZDMH700AA7B012889', 'ZDMH700AA7B012889'],
  ])('finds the VIN in a scan with %s', (_trait, barcode, expectedVin) => {
    expect(extractVinFromBarcode(barcode)).toBe(expectedVin);
  });

  test('returns null for a barcode without a VIN', () => {
    expect(extractVinFromBarcode('012345678905')).toBeNull();
  });
});

describe('suggestModelYear', () => {
  test.each([
    ['1HFVE0201H4301181', 2017],
    ['JH2SC51767M500084', 2007],
    ['ZDCKF03A0YF008211', 2000],
  ])('reads %s as %i', (vin, expectedYear) => {
    expect(suggestModelYear(vin, 2027)).toBe(expectedYear);
  });

  test('moves to the next cycle once it is no later than next year', () => {
    expect([2026, 2027].map((year) => suggestModelYear('ZD4MU0200WS001475', year))).toEqual([1998, 2028]);
  });

  test.each(['JS1CA111100101369', 'RC441100583'])('returns null for %s, which has no year code', (vin) => {
    expect(suggestModelYear(vin)).toBeNull();
  });
});

describe('suggestMake', () => {
  test('names the manufacturer of a known prefix', () => {
    expect(suggestMake('1hd1 byb145 y097018')).toBe('Harley-Davidson');
  });

  test('returns null for an unknown prefix', () => {
    expect(suggestMake('5FNRL38488B411196')).toBeNull();
  });
});
