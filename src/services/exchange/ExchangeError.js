/** A failed server call. `code` is stored in the check history. */
export class ExchangeError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ExchangeError';
    this.code = code;
  }
}
