import {z} from 'zod';
import {requireValidFields} from './parsing.js';

export const gstinMatchesState = z.refine(
  ({gstin, stateCode}) => gstin === null || gstin.startsWith(stateCode),
  {
    path: ['gstin'],
    error: 'The first two digits of this GSTIN do not match the state.',
    ...requireValidFields('gstin', 'stateCode'),
  },
);
