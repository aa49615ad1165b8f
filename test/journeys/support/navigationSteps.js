// Each of these starts on Home, and opens a list that is not in the menu.

export async function openCreditNotes(app) {
  await app.openMenuEntry('Invoices');
  await app.tapButton('More actions');
  await app.tapDialogButton('Credit notes');
}

export async function openReceipts(app) {
  await app.openMenuEntry('Receivables');
  await app.tapButton('Receipts');
}

export async function openBankDeposits(app) {
  await app.openMenuEntry('Receivables');
  await app.tapButton('Bank deposits');
}

export async function openMembers(app) {
  await app.openMenuEntry('Settings');
  await app.tapTab('Team');
  await app.tapText('Members and roles');
}

export async function openGstr1(app) {
  await app.openMenuEntry('Month end');
  await app.tapText('GSTR-1 and 3B');
}
