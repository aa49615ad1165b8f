import {z} from 'zod';
import {sumStagePercents} from '../contracts/stageShares.js';
import {MAX_NAME_LENGTH} from '../limits.js';
import {isPositive} from '../money.js';
import {allowBlank, createTextField} from './fields.js';
import {createIntegerField, percentField} from './numberFields.js';
import {createListField} from './parsing.js';

export const MAX_STAGE_COUNT = 24;

const stageSchema = z.object(
  {
    name: createTextField(MAX_NAME_LENGTH, 'Name this stage.'),
    percent: percentField.refine(isPositive, 'Enter a share above zero.'),
  },
  'Send a stage as its name and percent.',
);

export const stagesField = allowBlank(
  createListField(stageSchema, {
    max: MAX_STAGE_COUNT,
    maxMessage: `A proposal can have at most ${MAX_STAGE_COUNT} stages.`,
  }).refine(
    stages => stages.length === 0 || sumStagePercents(stages) === '100',
    {
      error: ({input}) =>
        `The stages add up to ${sumStagePercents(input)}%. Make them 100%.`,
      when: ({issues}) => issues.length === 0,
    },
  ),
  [],
);

export const stagesFormSchema = z.object({stages: stagesField});

export const stageIndexField = createIntegerField(0, MAX_STAGE_COUNT - 1);

/** Adds up the percentages of a form's stages, without those that are not yet valid. */
export const sumTypedPercents = stages =>
  sumStagePercents(
    stages.map(({percent}) => ({
      percent: percentField.safeParse(percent).data ?? 0,
    })),
  );
