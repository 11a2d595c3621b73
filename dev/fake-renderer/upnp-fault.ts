/** An action's refusal, which the fake sends as HTTP 500 with `code` in `errorCode`. */
export class UpnpFault extends Error {
  readonly code: number;

  constructor(code: number, message: string) {
    super(message);
    this.code = code;
  }
}
