import {isLinkActive} from '@kaambahi/domain/accounting/pack';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {composePackMail} from '../../../mail/packMail.js';

export const packKind = {
  isOpenToManagers: true,

  async refreshParams({store, orgId, now}, {params}) {
    if (!isLinkActive(await store.packLinks.find(orgId, params.linkId), now)) {
      throw new Refusal('pack_link_inactive');
    }
    return params;
  },

  async compose({store, settings, orgId}, {linkId}) {
    const link = await store.packLinks.find(orgId, linkId);
    return composePackMail({
      organisation: await store.organisations.find(orgId),
      link,
      url: `${settings.publicUrl}/pay/pack/${link.token}`,
    });
  },
};
