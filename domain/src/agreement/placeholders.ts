export const PLACEHOLDER_NAMES = [
  'tenantName',
  'landlordName',
  'propertyAddress',
  'startDate',
  'endDate',
  'rentAmount',
  'rentFrequency',
  'depositAmount',
] as const;

export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

export const PLACEHOLDER_LABELS: Record<PlaceholderName, string> = {
  tenantName: 'Tenant name',
  landlordName: 'Landlord name',
  propertyAddress: 'Property address',
  startDate: 'Start date',
  endDate: 'End date',
  rentAmount: 'Rent amount',
  rentFrequency: 'Rent frequency',
  depositAmount: 'Deposit amount',
};

/** Each placeholder expands to its parts, joined by "and". An empty part is a missing value. */
export type PlaceholderValues = Record<PlaceholderName, string[]>;

export interface TextSegment {
  kind: 'literal' | 'value' | 'missing' | 'unknown';
  text: string;
}

// The capture group makes String.split return placeholders at the odd indexes.
const PLACEHOLDER_PATTERN = /(\{[^{}\n]+\})/;

function findPlaceholderName(source: string): PlaceholderName | undefined {
  return PLACEHOLDER_NAMES.find((name) => source === `{${name}}`);
}

function expandPlaceholder(source: string, values: PlaceholderValues): TextSegment[] {
  const placeholder = findPlaceholderName(source);
  if (!placeholder) return [{ kind: 'unknown', text: source }];
  return values[placeholder].flatMap((text, index): TextSegment[] => {
    const segment: TextSegment =
      text === ''
        ? { kind: 'missing', text: PLACEHOLDER_LABELS[placeholder].toLowerCase() }
        : { kind: 'value', text };
    return index === 0 ? [segment] : [{ kind: 'literal', text: ' and ' }, segment];
  });
}

/** Expands in one pass, so a value that contains `{...}` is not expanded again. */
export function expandPlaceholders(text: string, values: PlaceholderValues): TextSegment[] {
  return text
    .split(PLACEHOLDER_PATTERN)
    .flatMap((part, index): TextSegment[] =>
      index % 2 === 1 ? expandPlaceholder(part, values) : [{ kind: 'literal', text: part }]
    )
    .filter((segment) => segment.text !== '');
}

/** Returns each `{...}` in `texts` that is not a placeholder, once. */
export function listUnknownPlaceholders(texts: string[]): string[] {
  const sources = texts.flatMap((text) => text.match(new RegExp(PLACEHOLDER_PATTERN, 'g')) ?? []);
  return [...new Set(sources)].filter((source) => !findPlaceholderName(source));
}
