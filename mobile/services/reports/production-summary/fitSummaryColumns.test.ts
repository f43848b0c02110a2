import { expect, it } from 'vitest';
import { fitSummaryColumns } from './fitSummaryColumns';

const HANDHELD_TABLE = {
  tableWidth: 296,
  preferredLabelWidth: 140,
  minFigureWidth: 84,
  figureColumnCount: 9,
};

it('narrows the label column until two figure columns fit', () => {
  expect(fitSummaryColumns(HANDHELD_TABLE)).toEqual({
    labelWidth: 128,
    figureWidth: 84,
    hiddenColumnCount: 7,
  });
});

it('shows one figure column rather than cut a number', () => {
  const { hiddenColumnCount } = fitSummaryColumns({ ...HANDHELD_TABLE, minFigureWidth: 120 });

  expect(hiddenColumnCount).toBe(8);
});

it('stretches the figure columns when all of them fit', () => {
  expect(fitSummaryColumns({ ...HANDHELD_TABLE, tableWidth: 1040 })).toEqual({
    labelWidth: 140,
    figureWidth: 100,
    hiddenColumnCount: 0,
  });
});
