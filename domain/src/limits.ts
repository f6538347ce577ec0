/** Size limits that both the forms and the API enforce. Lengths count UTF-16 code units. */
export const LIMITS = {
  nameLength: 80,
  emailLength: 254,
  phoneLength: 40,
  addressLineCount: 6,
  addressLineLength: 120,
  notesLength: 2000,
  spaceCount: 100,
  spaceLabelLength: 40,
  termCount: 100,
  termTitleLength: 100,
  termBodyLength: 4000,
  tenantCount: 6,
  /** The length of a list before its empty elements are dropped. It bounds the validation time. */
  unfilteredListLength: 1000,
  commentLength: 1000,
  photosPerItem: 20,
  amountIntegerDigits: 12,
  minYear: 1900,
  maxYear: 2200,
} as const;
