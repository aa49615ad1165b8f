import {z} from 'zod';
import {reasonField} from './fields.js';
import {monthField} from './gstReturns.js';

export const monthSchema = z.object({month: monthField});

export const reopeningSchema = monthSchema.extend({reason: reasonField});
