/** A cell whose text is not a value of its column's type. */
export class CellError {
  // Not an Error: a file can hold 100,000s of these, and needs no stack traces.
  constructor(code) {
    this.code = code;
  }
}
