import _ from 'lodash';
import {getFullAddress, joinAddressLines} from '../../addresses.js';
import {getLocationName, isOverseas} from '../../clients.js';
import {formatState} from '../../gst/states.js';
import {formatPhone} from '../../phone.js';
import {layoutCard, layoutColumns} from '../layout/blocks.js';
import {layoutFacts, layoutText} from '../layout/text.js';
import {
  COLORS,
  CONTENT_WIDTH,
  INSET,
  MAIN_WIDTH,
  SIDE_LEFT,
  SIDE_WIDTH,
  TEXT,
} from '../theme.js';

const SEPARATOR = ' · ';

function listRegistrationSpans({gstin, stateCode}) {
  const createLabel = text => ({text, color: COLORS.secondary});
  const stateSpans = [createLabel('State '), {text: formatState(stateCode)}];
  return gstin
    ? [
        createLabel('GSTIN '),
        {text: gstin},
        createLabel(SEPARATOR),
        ...stateSpans,
      ]
    : stateSpans;
}

/** Lays out what follows a party's name: address, contacts, and GSTIN and state or else country. */
export function layoutPartyDetails(pdf, party, width) {
  const contacts = _.compact([
    party.contactName,
    party.email,
    party.phone && formatPhone(party.phone),
  ]);
  return [
    joinAddressLines(getFullAddress(party)),
    isOverseas(party) ? getLocationName(party) : null,
    contacts.join(SEPARATOR),
    isOverseas(party) ? null : listRegistrationSpans(party),
  ].flatMap(content => layoutText(pdf, content, width));
}

/** Lays out a card with the client on the left and `facts` on the right. */
export function layoutRecipient(pdf, {label, buyer, facts}) {
  const factsWidth = SIDE_WIDTH - 2 * INSET;
  const content = layoutColumns([
    {
      left: 0,
      blocks: [
        ...layoutText(pdf, label, MAIN_WIDTH, TEXT.secondary),
        ...layoutText(pdf, buyer.name, MAIN_WIDTH, TEXT.name),
        ...layoutPartyDetails(pdf, buyer, MAIN_WIDTH),
      ],
    },
    {left: SIDE_LEFT, blocks: layoutFacts(pdf, facts, factsWidth)},
  ]);
  return [layoutCard(pdf, content, {width: CONTENT_WIDTH})];
}
