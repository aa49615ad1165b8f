/** Leaves only today's invoices under Not sent. */
export async function seedSending({team: {manager}, clients, today}) {
  await manager.callRoute('patch /clients/:id', {
    id: clients.sahyadri.id,
    ccEmails: ['payables@sahyadri.example'],
  });
  const {items} = await manager.callRoute('get /documents', {
    notSent: 'true',
    limit: '200',
  });
  for (const {id, date} of items.filter(invoice => invoice.date < today)) {
    await manager.callRoute(
      'post /invoices/:id/send-status',
      {id, sendStatus: 'shared'},
      date,
    );
  }
}
