export interface Annotation {
  role: string;
  start: number;
  end: number;
}

const ROLES = ['start', 'end', 'confirmation', 'orderNumber', 'flightNumber', 'phone'] as const;
// Private-use characters mark the values, because they pass through normalization unchanged.
const FIRST_MARKER_CODE = 0xe001;
const END_MARKER = '\ue000';
const MARKED_VALUE_PATTERN = /([\ue001-\ue0ff])([^\ue000]*)\ue000/g;

export function annotateValue(role: (typeof ROLES)[number], text: string): string {
  return String.fromCharCode(FIRST_MARKER_CODE + ROLES.indexOf(role)) + text + END_MARKER;
}

export function extractAnnotations(markedText: string): {
  text: string;
  annotations: Annotation[];
} {
  const annotations: Annotation[] = [];
  const text = markedText.replace(
    MARKED_VALUE_PATTERN,
    (_, marker: string, value: string, offset: number) => {
      const start = offset - 2 * annotations.length;
      annotations.push({
        role: ROLES[marker.charCodeAt(0) - FIRST_MARKER_CODE] ?? '',
        start,
        end: start + value.length,
      });
      return value;
    },
  );
  return { text, annotations };
}
