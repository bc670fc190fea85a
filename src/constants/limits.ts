/** Text limits of the API, in characters. */
export const MAX_LENGTH = {
  email: 254,
  displayName: 80,
  organisationName: 80,
  toolName: 60,
  assetTag: 40,
  toolAttribute: 80,
  qrValue: 200,
  note: 500,
  ticketTitle: 80,
  ticketDescription: 1000,
  resolution: 1000,
  comment: 1000,
} as const;

export const MIN_LENGTH = { organisationName: 2, ticketTitle: 3 } as const;

export const SIGN_IN_CODE_LENGTH = 6;

export const MAX_PHOTO_COUNT = 3;

export const MAX_DUE_DAYS = 365;

/** The limit for one batch of invites. */
export const MAX_INVITE_COUNT = 200;

export const IMPORT_LIMITS = { megabyteCount: 10, rowCount: 20_000 } as const;

/** The limit for one PDF. */
export const MAX_LABEL_COUNT = 1000;
