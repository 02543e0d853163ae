import {v7 as createAscendingId} from 'uuid';
import {getUniqueValues} from '../../rules/collections.js';
import {normalizeText} from '../../spreadsheets/cellText.js';

function getComparableValue(value) {
  if (Array.isArray(value)) {
    return getUniqueValues(value).sort().join();
  }
  return typeof value === 'string' ? normalizeText(value) : value;
}

function isSameValue(first, second) {
  return (
    first === second || getComparableValue(first) === getComparableValue(second)
  );
}

export function hasSameValues(record, values) {
  return Object.entries(values).every(([name, value]) =>
    isSameValue(record[name], value),
  );
}

/** What a file says about one record, which `previous` holds unless it is new. */
export class RecordPlan {
  values = {};

  /** `row` is the first row that names the record. */
  constructor(row, previous) {
    this.row = row;
    this.previous = previous;
    this.isNew = !previous;
    // PostgreSQL indexes ascending ids faster than random ones.
    this.id = previous?.id ?? createAscendingId();
  }

  /** Adds defined `values`, and returns the names of those that contradict an earlier row. */
  mergeValues(values) {
    const conflictingNames = [];
    for (const [name, value] of Object.entries(values)) {
      if (value === undefined) {
        continue;
      }
      if (this.values[name] === undefined) {
        this.values[name] = value;
      } else if (!isSameValue(this.values[name], value)) {
        conflictingNames.push(name);
      }
    }
    return conflictingNames;
  }

  getChanges() {
    if (this.isNew) {
      return this.values;
    }
    return Object.fromEntries(
      Object.entries(this.values).filter(
        ([name, value]) => !isSameValue(this.previous[name], value),
      ),
    );
  }

  getChangedNames() {
    return Object.keys(this.getChanges());
  }

  hasChanges() {
    return this.getChangedNames().length > 0;
  }

  /** The record as it will be, without the defaults of a new one. */
  getRecord() {
    return {id: this.id, ...this.previous, ...this.values};
  }
}
