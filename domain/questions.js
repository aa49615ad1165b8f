import {addDays} from './calendar.js';
import {Refusal} from './refusals/index.js';

const HOLD_DAY_COUNT = 7;
/** For each invoice. */
const MAX_UNANSWERED_COUNT = 5;

export const isUnanswered = question => question.answerDate === null;

/** Only an invoice's first question holds its reminders, so that asking again cannot put off paying. */
export const getHoldEndDate = (earlierQuestions, today) =>
  earlierQuestions.length === 0 ? addDays(today, HOLD_DAY_COUNT) : null;

/** True if the invoice of `question` gets no scheduled reminder on `date`. */
export const holdsReminders = (question, date) =>
  isUnanswered(question) &&
  question.holdEndDate !== null &&
  date < question.holdEndDate;

export function assertBelowQuestionLimit(earlierQuestions) {
  if (earlierQuestions.filter(isUnanswered).length >= MAX_UNANSWERED_COUNT) {
    throw new Refusal('too_many_questions', {maxCount: MAX_UNANSWERED_COUNT});
  }
}
