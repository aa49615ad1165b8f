import {defineFields} from '../../http/fields/visibility.js';

const SESSION_FIELDS = defineFields({
  everyone: `accessToken refreshToken member.id member.orgId member.userId member.name
    member.email member.role member.active member.version`,
});

const MEMBER_FIELDS = defineFields({
  everyone: 'id orgId version userId name email role active',
  finance: 'billingRate',
  admin: 'hourlyCost earlierCosts.* isInvited',
});

export const COMPANY_FIELDS_BY_PATH = {
  '/auth': SESSION_FIELDS,
  '/auth/config': defineFields({everyone: 'issuer clientId'}),
  '/auth/devices': defineFields({
    everyone: 'id deviceName createdAt refreshedAt isCurrent',
  }),
  '/deletion-requests': defineFields({
    everyone:
      'id orgId memberId userId requesterId wasActive status requestedAt eraseAfter',
  }),
  '/mails': defineFields({
    finance: `id kind recipient subject senderId status failureReason failureDetail createdAt
      cc isToClient`,
  }),
  '/media': defineFields({everyone: 'url name contentType size'}),
  '/members': MEMBER_FIELDS,
  '/members/:id/open-tasks': defineFields({admin: 'count'}),
  '/notifications': defineFields({
    everyone: `id orgId memberId actorId kind recordId read createdAt params.title
      params.weekStart`,
    finance: 'params.*',
  }),
  '/notifications/counts': defineFields({everyone: 'unread'}),
  '/notifications/read': defineFields({everyone: 'unread'}),
  '/organisation': defineFields({
    everyone: 'id name gstin stateCode address logoUrl fyStartMonth',
    finance: `filingFrequency closedThrough
      version email phone invoicePrefix quotePrefix termsDays defaultTerms signatoryName
      city pinCode eInvoiceFrom
      pan corporateId udyamNumber isMicroOrSmall signatureUrl brandColor
      upiId bankName bankAccountName bankAccountNumber bankIfsc taxRates nextInvoiceSeq.*
      nextQuoteSeq.* startedSeries.* bankSwift foreignPaymentDetails isUpiMerchant lutNumbers.*`,
  }),
  '/profile': MEMBER_FIELDS,
  '/profile/notifications': defineFields({everyone: 'digestEnabled kinds.*'}),

  // These hold the results of other routes, each filtered by its own fields.
  '/batch': defineFields({everyone: 'results.*'}),
  '/search': defineFields({everyone: 'items.*'}),
  '/sync': defineFields({everyone: 'buckets.* positions.*'}),
};
