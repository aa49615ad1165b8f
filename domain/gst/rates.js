export const DEFAULT_GST_RATES = ['0', '5', '12', '18', '28'];

/** Every rate that GSTR-1 accepts, with the general slabs first. */
export const LAWFUL_GST_RATES = [
  '40',
  '18',
  '5',
  '0',
  '12',
  '28',
  '0.1',
  '0.25',
  '1',
  '1.5',
  '3',
  '6',
  '7.5',
];

/** Why a line at 0% bears no tax. GSTR-1 has a column for each. */
export const ZERO_RATE_KINDS = ['nil', 'exempt', 'non_gst'];

export const isAtZeroRate = ({gstRate}) => gstRate === '0';

export const getZeroRateKind = line => line.zeroRateKind ?? 'nil';
