import {calculateTileLayout} from '~components/content/tileLayout';
import {textVariants} from '~theme';

const NARROW_GRID = {gridWidth: 288, fontScale: 1};

test('short values keep two columns at full size', () => {
  expect(
    calculateTileLayout({...NARROW_GRID, values: ['7h 30m', 12]}),
  ).toMatchObject({columnCount: 2, fontSize: textVariants.figure.fontSize});
});

test('narrow tiles leave out their icons', () => {
  const layout = calculateTileLayout({...NARROW_GRID, values: [12]});

  expect(layout.showsIcons).toBe(false);
});

test('an amount in hundreds of crores gets a full-width tile', () => {
  const layout = calculateTileLayout({
    ...NARROW_GRID,
    values: ['₹0.00', '₹9,99,99,99,999.00'],
  });

  expect(layout.columnCount).toBe(1);
});

test('large system text moves a lakh amount to a full-width tile', () => {
  const layout = calculateTileLayout({
    ...NARROW_GRID,
    fontScale: 1.5,
    values: ['₹1,18,000.00'],
  });

  expect(layout.columnCount).toBe(1);
});
