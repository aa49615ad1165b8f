import {sumMoneyBy} from '@kaambahi/domain/money';
import {calculateMargin, sumMargins} from '@kaambahi/domain/timeBilling/margin';
import _ from 'lodash';
import {loadCosts} from '../costs.js';

// Stands for the invoices that name no project, so that the total equals the revenue report's.
const NO_PROJECT = {id: null, name: null, clientName: null};

const presentMargin = ({current, ...figures}) => ({
  margin: current.amount,
  marginPercent: current.percent,
  ..._.omit(figures, ['uninvoiced', 'expected']),
});

export const marginReport = {
  async getFigures(context, range) {
    const {store, orgId} = context;
    const [costs, invoices, projects] = await Promise.all([
      loadCosts(context, range),
      store.reports.sumRevenueByProject(orgId, range),
      store.projects.list(orgId, {}),
    ]);
    const groupedSources = _.mapValues({invoices, ...costs}, rows =>
      _.groupBy(rows, 'projectId'),
    );
    const margins = [...projects, NO_PROJECT]
      .map(project => ({
        project,
        records: _.mapValues(
          groupedSources,
          groups => groups[project.id] ?? [],
        ),
      }))
      .filter(({records}) => !_.every(records, _.isEmpty))
      .map(({project: {id, name, clientName}, records}) => ({
        id,
        name,
        clientName,
        ...calculateMargin({
          ...records,
          revenue: sumMoneyBy(records.invoices, 'revenue'),
        }),
      }));
    return {
      totals: presentMargin(sumMargins(margins)),
      projects: _.sortBy(margins.map(presentMargin), [
        ({id}) => id === null,
        ({margin}) => -margin,
      ]),
    };
  },

  listCsvRows: ({projects, totals}) => [
    ...projects,
    {...totals, name: 'Total'},
  ],

  csvColumns: {
    Project: row => row.name ?? 'No project',
    Client: row => row.clientName,
    'Revenue before tax (INR)': row => row.revenue,
    'Cost of hours (INR)': row => row.timeCost,
    'Expenses (INR)': row => row.expenseCost,
    'Margin (INR)': row => row.margin,
    'Margin (%)': row => row.marginPercent,
  },
};
