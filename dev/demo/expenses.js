import {addDays} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatAmount, roundMoney} from '@kaambahi/domain/money';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

// Who spent it, project, days ago, description, amount, whether it is billable and approved.
const EXPENSES = [
  ['member', 'driverApp', 12, 'Train to the Pune depot', 3480, true, true],
  ['developer', 'driverApp', 9, 'Test phone on rent', 1500, false, true],
  ['member', 'branding', 6, 'Printed letterhead samples', 2150, true, true],
  ['member', 'branding', 2, 'Taxi to the clinic', 640, true, false],
  [
    'writer',
    'website',
    1,
    'Ingredients for the recipe shoot',
    1875,
    true,
    false,
  ],
];

function renderBill({description, date, amount}) {
  const pdf = new PDFDocument({size: 'A6', margin: 28});
  pdf.fontSize(16).text('Cash memo').moveDown();
  pdf.fontSize(11).text(formatDate(date)).text(description).moveDown();
  pdf.text(`Paid: Rs ${formatAmount(roundMoney(amount))}`).end();
  return buffer(pdf);
}

export async function seedExpenses({team, projects, today}) {
  for (const row of EXPENSES) {
    const [
      key,
      projectKey,
      daysAgo,
      description,
      amount,
      billable,
      isApproved,
    ] = row;
    const fields = {
      description,
      amount,
      billable,
      date: addDays(today, -daysAgo),
    };
    const bill = await team[key].callRoute('post /media', {
      name: 'Bill.pdf',
      file: {name: 'Bill.pdf', bytes: await renderBill(fields)},
    });
    const {id} = await team[key].callRoute('post /expenses', {
      ...fields,
      projectId: projects[projectKey].id,
      attachments: [bill],
    });
    if (isApproved) {
      await team.admin.callRoute(
        'post /expenses/:id/approve',
        {id},
        addDays(fields.date, 1),
      );
    }
  }
}
