/** Reports the accounts whose records have changed, in any process of the server. */
export abstract class ChangeChannel {
  /** `listener` gets null when changes may have been missed, which concerns every account. */
  abstract addListener(listener: (accountId: string | null) => void): void;
  /** Called after the commit. A lost report only delays a waiting pull until its timeout. */
  abstract publishChange(accountId: string): void;
}
