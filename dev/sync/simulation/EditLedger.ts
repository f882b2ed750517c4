import type { RecordEnvelope } from '@stopfolio/core/records/recordTypes';

export interface Edit {
  recordId: string;
  /** The field or the list item that got the token. */
  target: string;
  updatedAt: string;
}

/** Every entered value is a unique token, so the checks need neither stamps nor units. */
export function listTokens(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/token-\d+-\d+/g) ?? [];
}

export function getTokenNumber(token: string): number {
  return Number(token.split('-')[2]);
}

export function isTokenOfUser(token: string | undefined, userIndex: number): boolean {
  return token?.startsWith(`token-${userIndex}-`) ?? false;
}

/** What the users did, against which the final state is checked. */
export class EditLedger {
  /** By token. */
  readonly edits = new Map<string, Edit>();
  /** Values that a user saw and then replaced, deleted or dismissed. */
  readonly discardedTokens = new Set<string>();
  readonly removedTargets = new Set<string>();
  readonly renamedTargets = new Set<string>();
  /** Versions from which a user's deletion descends. */
  readonly deletedVersionIds = new Set<string>();
  private tokenCount = 0;

  createToken(userIndex: number): string {
    return `token-${userIndex}-${++this.tokenCount}`;
  }

  discardTokens(seenValue: unknown, keptValue?: unknown): void {
    const keptTokens = listTokens(keptValue);
    listTokens(seenValue)
      .filter(token => !keptTokens.includes(token))
      .forEach(token => this.discardedTokens.add(token));
  }

  recordDeletion({ data, versionId, ancestors }: RecordEnvelope): void {
    this.discardTokens(data);
    [versionId, ...ancestors].forEach(id => this.deletedVersionIds.add(id));
  }
}
