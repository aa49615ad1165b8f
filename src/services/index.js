import _ from 'lodash';
import {createHttpClient} from './http';
import {createAuthService} from './authService';
import {createClientService} from './clientService';
import {createDocumentService} from './documentService';
import {createItemService} from './itemService';
import {createLiveUpdateService} from './liveUpdateService';
import {createMediaService} from './mediaService';
import {createMemberService} from './memberService';
import {createOrganisationService} from './organisationService';
import {createPaymentService} from './paymentService';

const SERVICE_FACTORIES = {
  auth: createAuthService,
  clients: createClientService,
  documents: createDocumentService,
  items: createItemService,
  liveUpdates: createLiveUpdateService,
  media: createMediaService,
  members: createMemberService,
  organisation: createOrganisationService,
  payments: createPaymentService,
};

export function createServices({device, isOnline, onSessionExpired}) {
  const http = createHttpClient({device, isOnline, onSessionExpired});
  return _.mapValues(SERVICE_FACTORIES, createService =>
    createService(http, device),
  );
}
