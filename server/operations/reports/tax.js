import {sumTax} from '@kaambahi/domain/documents/breakdown';
import {sumMoneyBy} from '@kaambahi/domain/money';

const addTaxTotal = amounts => ({...amounts, tax: sumTax(amounts)});

export const taxReport = {
  async getFigures({store, orgId}, range) {
    const rows = await store.reports.sumTaxByRate(orgId, range);
    return {
      totals: addTaxTotal({
        taxable: sumMoneyBy(rows, 'taxable'),
        cgst: sumMoneyBy(rows, 'cgst'),
        sgst: sumMoneyBy(rows, 'sgst'),
        igst: sumMoneyBy(rows, 'igst'),
      }),
      rates: rows.map(addTaxTotal),
    };
  },

  listCsvRows: ({rates, totals}) => [...rates, totals],

  csvColumns: {
    'GST rate (%)': row => row.gstRate ?? 'Total',
    'Taxable value (INR)': row => row.taxable,
    'CGST (INR)': row => row.cgst,
    'SGST/UTGST (INR)': row => row.sgst,
    'IGST (INR)': row => row.igst,
    'Total tax (INR)': row => row.tax,
  },
};
