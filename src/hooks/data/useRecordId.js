import {useState} from 'react';
import {v7 as uuidv7} from 'uuid';

/** Returns one id for the life of a form, so that submitting it twice cannot create two records. */
export const useRecordId = () => useState(() => uuidv7())[0];
