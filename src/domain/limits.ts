/** The server's input limits. The app checks them before it queues a write. */
export const MAX_NAME_LENGTH = 100;
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_TIME_REPORT_LENGTH = 300;
export const MAX_SIGNATURE_PATH_LENGTH = 100_000;
export const MAX_PHOTOS_PER_NOTE = 5;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_VISIT_HOURS = 24;
export const MAX_PAGE_SIZE = 100;
