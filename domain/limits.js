export const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 10000;
export const MAX_INTRO_LENGTH = 50000;
export const MAX_LINE_COUNT = 500;
// Of all a document's descriptions together. It bounds the time that its PDF takes.
export const MAX_LINES_TEXT_LENGTH = 100000;
export const MAX_PAGE_SIZE = 200;
export const MAX_JSON_BYTES = MEGABYTE;
export const MAX_IMAGE_BYTES = 2 * MEGABYTE;
export const MAX_UPLOAD_BYTES = 10 * MEGABYTE;
export const MAX_ATTACHMENT_COUNT = 10;
// Base64 adds a third, and many mail servers refuse a message above 25 MB.
export const MAX_MAILED_BYTES = 15 * MEGABYTE;
export const MAX_CC_COUNT = 10;

// ₹1,000 crore.
export const MAX_AMOUNT = '10000000000';
