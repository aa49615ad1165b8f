export const DEFAULT_GST_RATES = ['0', '5', '12', '18', '28'];
