import JSON5 from 'json5';
import { LIMITS } from '../../../foundation/limits';

// Senders follow their schemas loosely, so a value of an unexpected type reads as absent.

export type JsonObject = Record<string, unknown>;

const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?/g;

/** Accepts comments, trailing commas and line breaks within strings, as wallets and mail apps do. */
export function parseLooseJson(text: string): unknown {
  return JSON5.parse(text.replace(STRING_PATTERN, literal => literal.replace(/\r\n?|\n/g, '\\n')));
}

/** Null for broken markup, since the text beside it can still be read. */
export function parseOptionalJson(text: string): unknown {
  try {
    return parseLooseJson(text);
  } catch {
    return null;
  }
}

export function listObjects(value: unknown): JsonObject[] {
  return [value]
    .flat()
    .filter((item): item is JsonObject => typeof item === 'object' && item !== null);
}

export function getObject(value: unknown): JsonObject {
  return listObjects(value)[0] ?? {};
}

/** The first of `values` that is a number or non-empty text. */
export function getText(...values: unknown[]): string {
  const texts = values
    .flat()
    .map(value =>
      typeof value === 'string' || typeof value === 'number' ? `${value}`.trim() : '',
    );
  return texts.find(Boolean)?.slice(0, LIMITS.longTextLength) ?? '';
}
