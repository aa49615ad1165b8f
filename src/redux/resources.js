import {clients} from './slices/clientsSlice';
import {documents} from './slices/documentsSlice';
import {items} from './slices/itemsSlice';
import {members} from './slices/membersSlice';
import {payments} from './slices/paymentsSlice';

export const RESOURCES = [clients, documents, items, members, payments];
