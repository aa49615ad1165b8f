import {ERASED_MEMBER_FIELDS} from '@kaambahi/domain/members/erasure';
import {replaceBilledName} from '@kaambahi/domain/timeBilling/lineNames';
import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {lockRule, saveRule} from '../recurring/rules.js';

/** Returns the same object for a line that has none of `names`. */
export const eraseLineNames = (lines, names) =>
  lines.map(line => {
    const description = names.reduce(
      (text, name) => replaceBilledName(text, name, ERASED_MEMBER_FIELDS.name),
      line.description,
    );
    return description === line.description ? line : {...line, description};
  });

/** A numbered invoice keeps its lines, so the descriptions that its copies get are stored beside them. */
function buildErasedName({number, lines}, memberId, names) {
  const erasedLines = number
    ? _.difference(eraseLineNames(lines.filter(isTimeLine), names), lines)
    : [];
  return {
    memberId,
    memberName: ERASED_MEMBER_FIELDS.name,
    erasedDescriptions: Object.fromEntries(
      erasedLines.map(line => [line.timeLineId, line.description]),
    ),
  };
}

async function eraseDraftNames({store, orgId}, names) {
  for (const draft of await store.documents.lockDrafts(orgId)) {
    const lines = eraseLineNames(draft.lines, names);
    if (!_.isEqual(lines, draft.lines)) {
      await store.documents.updateDraft({...draft, lines, pdfUrl: null});
    }
  }
}

async function eraseTemplateNames(context, names) {
  for (const {id} of await context.store.recurringRules.list(
    context.orgId,
    {},
  )) {
    const rule = await lockRule(context, id);
    const lines = eraseLineNames(rule.template.lines, names);
    if (!_.isEqual(lines, rule.template.lines)) {
      await saveRule(context, {...rule, template: {...rule.template, lines}});
    }
  }
}

/** Removes the member from timesheet pages, drafts and rules. Returns the names under which they were billed. */
export async function eraseBilledNames(context, memberId) {
  const {store, orgId} = context;
  const documents = await store.timeBilling.lockDocumentsNaming(
    orgId,
    memberId,
  );
  const names = _.uniq(
    documents.map(
      ({timesheetNames}) => _.find(timesheetNames, {memberId}).memberName,
    ),
  );
  for (const document of documents) {
    await store.timeBilling.saveTimesheetNames({
      ...document,
      timesheetNames: document.timesheetNames.map(entry =>
        entry.memberId === memberId
          ? buildErasedName(document, memberId, names)
          : entry,
      ),
    });
  }
  await eraseDraftNames(context, names);
  await eraseTemplateNames(context, names);
  announceChange(context, 'documents', FINANCE_TEAM);
  return names;
}
