export const MAX_YEN = 99_999_999;
export const MAX_COUNT = 999;
export const MAX_POINTS = 99_999;
export const MAX_SHIFT_MINUTES = 16 * 60;
export const MAX_CUTOFF_MINUTES = 12 * 60;
export const MAX_DORMANT_DAYS = 3650;
export const MAX_DOCUMENT_YEARS = 5;

export const EARLIEST_DATE = "2000-01-01";
export const LATEST_DATE = "2099-12-31";

export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_LIST_LENGTH = 100;

export const MAX_POLISH_LINE_LENGTH = 500;
export const MAX_POLISH_REPLY_LENGTH = 200;

export const MAX_BACKUP_MEGABYTES = 32;
