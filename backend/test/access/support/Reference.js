export class Reference {
  constructor(recordName, selectValue) {
    this.recordName = recordName;
    this.selectValue = selectValue;
  }
}

/** A request value that comes from the fixture record `recordName`. */
export function referTo(recordName, selectValue = record => record.id) {
  return new Reference(recordName, selectValue);
}
