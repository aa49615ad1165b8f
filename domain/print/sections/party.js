import _ from 'lodash';
import {getFullAddress, joinAddressLines} from '../../addresses.js';
import {getLocationName, isOverseas} from '../../clients.js';
import {formatState} from '../../gst/states.js';
import {listRegistrations} from '../../organisation/registrations.js';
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

/** Returns one paragraph's spans for those `[label, value]` pairs that have a value. */
const listLabelledSpans = pairs =>
  pairs
    .filter(([, value]) => value)
    .flatMap(([label, value], index) => [
      {text: `${index > 0 ? SEPARATOR : ''}${label} `, color: COLORS.secondary},
      {text: value},
    ]);

const listGstSpans = ({gstin, stateCode}) =>
  listLabelledSpans([
    ['GSTIN', gstin],
    ['State', formatState(stateCode)],
  ]);

/** Lays out what follows a party's name: address, country if abroad, contacts and registration numbers. */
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
    isOverseas(party) ? null : listGstSpans(party),
    listLabelledSpans(listRegistrations(party)),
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
