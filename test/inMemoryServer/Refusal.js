/** An error response of the API. */
export class Refusal extends Error {
  constructor(status, code, details = {}) {
    super(`the request was refused with ${code}`);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
