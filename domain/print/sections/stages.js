import _ from 'lodash';
import {calculateStageFigures} from '../../contracts/figures.js';
import {listStages} from '../../contracts/stageShares.js';
import {getPrintedFields} from '../../documents/lateFields.js';
import {formatPercent} from '../formats.js';
import {createSpacer, indentBlock, keepWithNext} from '../layout/blocks.js';
import {layoutTable} from '../layout/table.js';
import {layoutText} from '../layout/text.js';
import {CONTENT_WIDTH, INSET, TEXT} from '../theme.js';
import {createAmountColumn} from './amountColumn.js';

const FIGURE_LABELS = {
  contractValue: 'Contract',
  billedEarlier: 'Billed earlier',
  amount: 'This invoice',
  remaining: 'Remaining',
};

const layoutTitledTable = (pdf, title, table) => [
  ...layoutText(pdf, title, CONTENT_WIDTH - 2 * INSET, TEXT.strong).map(line =>
    keepWithNext(indentBlock(line, INSET)),
  ),
  createSpacer(4),
  ...layoutTable(pdf, {...table, variant: 'secondary'}),
];

/** Lays out the stages in which a quote will be billed. */
export function layoutStageSchedule(pdf, quote) {
  const {stages} = getPrintedFields(quote);
  if (_.isEmpty(stages)) {
    return [];
  }
  return layoutTitledTable(pdf, 'Payment stages', {
    records: listStages({...quote, stages}),
    columns: [
      {title: 'Stage', minWidth: 150, getCell: stage => stage.name},
      {
        title: 'Share',
        align: 'right',
        getCell: stage => formatPercent(stage.percent),
      },
      createAmountColumn({
        label: 'Before tax',
        currency: quote.currency,
        getAmount: stage => stage.amount,
      }),
    ],
  });
}

/** Lays out how far a stage's invoice takes its contract. */
export function layoutContractFigures(pdf, invoice) {
  const {stage, stageIndex, currency} = invoice;
  if (!stage) {
    return [];
  }
  const title = `Stage ${stageIndex + 1} of ${stage.stageCount} of ${stage.quoteNumber}, before tax`;
  return layoutTitledTable(pdf, title, {
    records: [calculateStageFigures(invoice)],
    columns: [
      {title: 'Stage', minWidth: 80, getCell: () => stage.name},
      ..._.map(FIGURE_LABELS, (label, field) =>
        createAmountColumn({
          label,
          currency,
          getAmount: figures => figures[field],
        }),
      ),
    ],
  });
}
