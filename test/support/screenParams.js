const WITHOUT_PARAMS = [undefined];

const byId = (...records) => records.map(record => ({id: record?.id}));

/**
 * Every registered screen, with one set of route params per state worth
 * rendering. `records` comes from findDemoRecords, and lacks the records that
 * the account's role cannot read.
 */
export const listScreenParams = ({
  today,
  email,
  member,
  client,
  project,
  task,
  item,
  draftInvoice,
  unpaidInvoice,
  paidInvoice,
  draftQuote,
  acceptedQuote,
  creditNote,
  recurringRule,
  receipt,
  advance,
  paymentReport,
  submittedWeek,
  deposit,
  loggedEmail,
}) => ({
  SignIn: WITHOUT_PARAMS,
  RequestCode: [{purpose: 'reset', email}],
  SetPassword: [{purpose: 'firstPassword', email}],
  SsoCode: [{idToken: 'unused', email}],
  Setup: WITHOUT_PARAMS,

  Home: WITHOUT_PARAMS,
  Notifications: WITHOUT_PARAMS,
  Unsent: WITHOUT_PARAMS,

  Projects: WITHOUT_PARAMS,
  Project: byId(project),
  ProjectEditor: [undefined, ...byId(project)],
  ProjectRates: byId(project),
  MyTasks: WITHOUT_PARAMS,
  Task: byId(task),
  TaskEditor: [{projectId: project?.id}, ...byId(task)],

  Timesheet: WITHOUT_PARAMS,
  TimeEntries: [{projectId: project?.id, subtitle: project?.name}],
  Approvals: WITHOUT_PARAMS,
  ApprovalWeek: byId(submittedWeek),
  UnbilledTime: WITHOUT_PARAMS,
  BillTime: [{projectId: project?.id}],

  Clients: WITHOUT_PARAMS,
  Client: byId(client),
  ClientEditor: [undefined, ...byId(client)],
  Statement: [{clientId: client?.id}],
  Items: WITHOUT_PARAMS,
  ItemEditor: [undefined, ...byId(item)],
  Import: WITHOUT_PARAMS,

  Invoices: WITHOUT_PARAMS,
  Invoice: byId(draftInvoice, unpaidInvoice, paidInvoice),
  Proposals: WITHOUT_PARAMS,
  Proposal: byId(draftQuote, acceptedQuote),
  DocumentEditor: [
    {type: 'invoice'},
    {type: 'invoice', id: draftInvoice?.id},
    {type: 'quote', id: draftQuote?.id},
  ],
  DocumentPreview: byId(unpaidInvoice),
  CreditNotes: WITHOUT_PARAMS,
  CreditNote: byId(creditNote),
  NewCreditNote: [{invoiceId: unpaidInvoice?.id}],
  RecurringRules: WITHOUT_PARAMS,
  RecurringRule: byId(recurringRule),
  RecurringSetup: [{invoiceId: unpaidInvoice?.id}, ...byId(recurringRule)],
  RecurringLines: byId(recurringRule),

  Receivables: WITHOUT_PARAMS,
  PaymentReports: WITHOUT_PARAMS,
  Receipts: [undefined, {date: today}],
  Receipt: byId(receipt, advance),
  ReceiptEditor: [
    {clientId: unpaidInvoice?.clientId},
    {clientId: unpaidInvoice?.clientId, lineId: deposit?.id},
    {clientId: paymentReport?.clientId, reportId: paymentReport?.id},
    {clientId: advance?.clientId, replacesId: advance?.id},
  ],
  Deposits: WITHOUT_PARAMS,
  Deposit: byId(deposit),
  StatementImport: WITHOUT_PARAMS,

  Reports: WITHOUT_PARAMS,
  Gstr1: WITHOUT_PARAMS,

  Members: WITHOUT_PARAMS,
  Member: byId(member),
  MemberEditor: [undefined, ...byId(member)],
  DataDeletion: [{memberId: member?.id}],
  DeletionRequests: WITHOUT_PARAMS,
  Settings: WITHOUT_PARAMS,
  CompanySettings: WITHOUT_PARAMS,
  BankSettings: WITHOUT_PARAMS,
  TermsSettings: WITHOUT_PARAMS,
  Numbering: WITHOUT_PARAMS,
  TaxRates: WITHOUT_PARAMS,
  ReminderSettings: WITHOUT_PARAMS,
  MailSettings: WITHOUT_PARAMS,
  Mail: [{id: loggedEmail?.mailId}],
});
