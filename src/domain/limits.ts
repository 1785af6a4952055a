export const MAX_TEXT_LENGTH = 50_000;
export const MAX_DRAFTS_PER_SCAN = 200;
export const MAX_IMAGES_PER_IMPORT = 20;
export const MAX_IMAGE_BYTES = 100 * 1000 * 1000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
/** A longer search query is matched by its start. */
export const MAX_QUERY_LENGTH = 200;
