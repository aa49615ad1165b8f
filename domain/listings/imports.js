import {UNDOABLE_KINDS} from '../imports/undo.js';
import {matchesSearch} from './listing.js';

export const importListing = {
  sortFields: ['createdAt', 'id'],
  sortOrder: 'desc',
  matchesFilter: ({kind, fileName}, {q}) =>
    UNDOABLE_KINDS.includes(kind) && matchesSearch([fileName], q),
};
