/** An expected failure. Callers branch on `reason`, which also selects the translated message. */
export abstract class ErrorWithReason<Reason extends string> extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, message: string) {
    super(message);
    this.reason = reason;
  }
}
