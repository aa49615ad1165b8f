import {sendWrite} from '../cache/requests';

export const accountingActions = {
  closeMonth: month =>
    sendWrite(['organisation'], services =>
      services.accounting.closeMonth(month),
    ),

  reopenMonth: (month, reason) =>
    sendWrite(['organisation'], services =>
      services.accounting.reopenMonth(month, reason),
    ),

  // A write, because the server records the export of the GSTR-1 in it.
  downloadPack: (month, target) =>
    sendWrite(['gstReturns'], services =>
      services.accounting.downloadPack(month, target),
    ),

  mailPackLink: fields =>
    sendWrite(['accounting'], services =>
      services.accounting.mailPackLink(fields),
    ),

  revokePackLink: id =>
    sendWrite(['accounting'], services =>
      services.accounting.revokePackLink(id),
    ),

  updateTallySettings: changes =>
    sendWrite(['accounting'], services =>
      services.accounting.updateTallySettings(changes),
    ),
};
