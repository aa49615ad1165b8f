import {z} from 'zod';
import {parseWeekId} from '../time/weeks.js';
import {reasonField} from './fields.js';

export const weekIdField = z
  .string()
  .refine(parseWeekId, 'Use a week id like {memberId}_2026-W53.');

export const weekReasonSchema = z.object({reason: reasonField});
