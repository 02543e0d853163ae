import {truncateText} from '../../spreadsheets/cellText.js';

const MAX_LISTED_ITEM_COUNT = 2000;
const MAX_CELL_TEXT_LENGTH = 60;

function listFirstItems(items) {
  return items
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_LISTED_ITEM_COUNT);
}

/** Collects what an import does to each row, and what is wrong with it. */
export class ImportReport {
  errors = [];
  warnings = [];
  changes = [];
  blockedRecords = [];
  unchangedCount = 0;
  invalidRowNumbers = new Set();

  constructor({columnNames, headerRowNumber}, columnIndexByField) {
    this.headerRowNumber = headerRowNumber;
    this.columnNames = columnNames;
    this.columnIndexByField = columnIndexByField;
  }

  /** The file's header for `field`, or '' if no column is mapped to it. */
  getColumnName(field) {
    return this.columnNames[this.columnIndexByField.get(field)] ?? '';
  }

  buildProblem({rowNumber, cells = []}, field, code) {
    const cell = cells[this.columnIndexByField.get(field)] ?? '';
    return {
      rowNumber,
      columnName: this.getColumnName(field),
      field,
      code,
      cellText: truncateText(cell, MAX_CELL_TEXT_LENGTH),
    };
  }

  /** `otherRow` is the earlier row that `row` repeats or contradicts. */
  addError(row, field, code, otherRow) {
    this.invalidRowNumbers.add(row.rowNumber);
    this.errors.push({
      ...this.buildProblem(row, field, code),
      otherRowNumber: otherRow?.rowNumber,
    });
  }

  addMissingColumn(field) {
    this.addError({rowNumber: this.headerRowNumber}, field, 'missing_column');
  }

  /** Runs a form's rule, and reports the field errors that it throws. */
  checkRule(row, assertRule, getField) {
    try {
      assertRule();
    } catch (error) {
      if (!error.details?.fields) {
        throw error;
      }
      for (const [path, code] of Object.entries(error.details.fields)) {
        this.addError(row, getField(path), code);
      }
    }
  }

  hasError({rowNumber}) {
    return this.invalidRowNumbers.has(rowNumber);
  }

  addWarning(row, field, code) {
    this.warnings.push(this.buildProblem(row, field, code));
  }

  addOutcome({rowNumber}, {isNew, changedFields = [], ...record}) {
    if (isNew) {
      this.changes.push({rowNumber, action: 'create', ...record, fields: []});
    } else if (changedFields.length > 0) {
      const fields = [...new Set(changedFields)];
      this.changes.push({rowNumber, action: 'update', ...record, fields});
    } else {
      this.addUnchanged({rowNumber});
    }
  }

  addUnchanged(row) {
    if (!this.hasError(row)) {
      this.unchangedCount += 1;
    }
  }

  /** `checks` are `{requirement, status}`; any that is not valid blocks trade. */
  addTradeChecks({rowNumber}, {recordType, id, name, checks}) {
    const reasons = checks
      .filter(check => check.status !== 'valid')
      .map(({requirement, status}) => ({requirement, status}));
    if (reasons.length > 0) {
      this.blockedRecords.push({rowNumber, recordType, id, name, reasons});
    }
  }

  /** A preview counts its valid rows; a refused import counts nothing. */
  getSummary({isDryRun}) {
    const isImported = !isDryRun && this.errors.length === 0;
    const isCounted = item => (isDryRun ? !this.hasError(item) : isImported);
    const changes = this.changes.filter(isCounted);
    const creations = changes.filter(change => change.action === 'create');
    const updates = changes.filter(change => change.action === 'update');
    const blockedRecords = this.blockedRecords.filter(isCounted);
    return {
      isImported,
      createdCount: creations.length,
      updatedCount: updates.length,
      unchangedCount: this.unchangedCount,
      errorCount: this.errors.length,
      warningCount: this.warnings.length,
      blockedCount: blockedRecords.length,
      errors: listFirstItems(this.errors),
      warnings: listFirstItems(this.warnings),
      changes: [...listFirstItems(updates), ...listFirstItems(creations)],
      blockedRecords: listFirstItems(blockedRecords),
    };
  }
}
