/** The limit of a request's or an absence's reason, and of the note on a decline. */
export const MAX_REASON_LENGTH = 500;
