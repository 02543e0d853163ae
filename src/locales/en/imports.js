export const imports = {
  title: 'Import from Excel',
  setupHint: 'Bring in products, customers, stock and balances at once',
  introduction:
    'Bring in the lists you keep in Excel or another system. Work from the top down.',
  assurance:
    'You see a preview before anything is saved, and importing a file twice creates nothing twice.',
  kinds: {
    products: {
      name: 'Products',
      title: 'Import products',
      contents: 'With prices, classes and registrations',
      advice:
        'One row per SKU. Add the class, the registration number and its expiry date (or “No expiry”), and the product can be traded at once. A known SKU is updated.',
      ready: 'Every product in this file can be traded.',
    },
    customers: {
      name: 'Customers',
      title: 'Import customers',
      contents: 'With contacts, licences and permits',
      advice:
        'One row per customer. Add its licence and permit with their expiry dates (or “No expiry”), and it can order at once. Repeat the name on another row for another contact or permit.',
      ready: 'Every customer in this file has a valid licence and permit.',
    },
    partners: {
      name: 'Partners',
      title: 'Import partners',
      contents: 'Suppliers and distributors',
      advice:
        'One row per supplier or distributor. Add its licence and permit with their expiry dates (or “No expiry”) and the classes that the permit covers. Repeat the name on another row for another permit.',
      ready: 'Every partner in this file has a valid licence and permit.',
    },
    'opening-stock': {
      name: 'Opening stock',
      title: 'Import opening stock',
      contents: 'The batches on your shelves today',
      advice:
        'One row per batch or serial number, with its SKU, expiry date and quantity. Import the products first.',
      ready: 'The batches are in stock, and their products can be traded.',
    },
    'opening-balances': {
      name: 'Opening balances',
      title: 'Import opening balances',
      contents: 'What you are owed, and what you owe',
      advice:
        'One row per balance or unpaid invoice, with the name, the amount and the due date. Import the customers and partners first.',
      ready:
        'The balances are listed under Finance. They don’t count as sales.',
    },
  },
  steps: {
    prepare: '1. Prepare your list',
    choose: '2. Choose the file',
    chooseText:
      'The template or your own spreadsheet, as .xlsx or CSV, with up to 20,000 rows and 20\u00a0MB.',
    review: '3. Check, then import',
    reviewText:
      'See what will be created and updated, and correct how the columns are read. The whole file is imported, or none of it.',
  },
  getTemplate: 'Get the template',
  templateFileName: '{{name}} template.xlsx',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  pickerUnavailable:
    'The file couldn’t be opened. Save it to this device and try again.',
  fileTooLarge:
    'This file is larger than 20 MB. Remove its pictures, or split it into several files.',
  uploading: 'Uploading… {{percent}}%',
  checking: 'Checking every row…',
  saving: 'Importing…',
  readAs: {gb18030: 'Read as GBK', 'utf-8': 'Read as UTF-8'},
  readAsGbk: 'Read as GBK. Does the Chinese text look wrong?',
  notGbk:
    'This file isn’t in GBK, the encoding you chose last time. It is probably in UTF-8.',
  notSavedYet: 'Nothing is saved yet',
  sheet: 'Sheet “{{name}}”',
  skippedRows_one: 'Row {{rowNumbers}} skipped as a total or note',
  skippedRows_other: 'Rows {{rowNumbers}} skipped as totals or notes',
  count: '{{count, number}}',
  counts: {created: 'New', updated: 'Updated', unchanged: 'Unchanged'},
  actions: {create: 'New', update: 'Update'},
  lists: {
    errors: 'Errors {{count, number}}',
    warnings: 'Warnings {{count, number}}',
    changes: 'Changes {{count, number}}',
    blocked: 'Can’t trade yet {{count, number}}',
    columns: 'Columns {{count, number}}',
  },
  truncated: 'The first {{count, number}} are shown.',
  row: 'Row {{rowNumber}}',
  errorTitle_one: '1 error to correct',
  errorTitle_other: '{{count, number}} errors to correct',
  errorAdvice:
    'Correct the file and choose it again, or change how its columns are read.',
  nothingToImport: 'Everything in this file is already in Lotwise.',
  ignoredColumns: 'These columns won’t be imported: {{names}}',
  matchColumns: 'Match columns',
  mappingTitle: 'Import “{{name}}” as',
  ignoreColumn: 'Don’t import',
  required: 'Required',
  readFrom: 'Read from “{{name}}”',
  importRecords_one: 'Import 1 record',
  importRecords_other: 'Import {{count, number}} records',
  imported_one: '1 record imported',
  imported_other: '{{count, number}} records imported',
  complete: 'Import complete',
  next: 'Next: {{name}}',
  blockedTitle_one: '1 record can’t trade yet',
  blockedTitle_other: '{{count, number}} records can’t trade yet',
  blockedPreviewAdvice: 'You can import now and add what is missing later.',
  blockedAdvice:
    'Open a record to complete it, or complete the file and import it again.',
  requirements: {
    licence: 'Business licence',
    permit: 'Permit',
    registration: 'Registration',
    classification: 'Class',
  },
  reasons: {
    missing: '{{requirement}} is missing',
    expired: '{{requirement}} has expired',
    not_yet_valid: '{{requirement}} isn’t valid yet',
    unverified: '{{requirement}} awaits a manager’s verification',
    class_not_covered: '{{requirement}} covers no class',
  },
  problems: {
    missing_column:
      'This column wasn’t found. Choose it under Columns, or add it to the file.',
    extra_cells:
      'This row has more cells than the header. Put quotes around a value that contains a comma, or save the file as .xlsx.',
    formula_error: 'This is a formula error. Enter the value itself.',
    damaged_code:
      'Excel has rounded this code as a number. Format the column as Text and enter the code again.',
    not_date: 'Enter a full date such as 2027-03-01.',
    ambiguous_date:
      'The day, month and year could be read in more than one order. Put the year first, as in 2027-03-01.',
    date_as_number:
      'This date is stored as a number. Format the column as Date and save the file again.',
    scientific_number:
      'This number is in scientific notation and may be rounded. Format the column as Number and save the file again.',
    negative: 'This can’t be negative.',
    unknown_choice: 'This value isn’t known. Use: {{choices}}',
    expiry_required: 'Enter the expiry date, or “No expiry”.',
    conflicting_value:
      'Row {{otherRowNumber}} has another value for the same record.',
    duplicate_sku: 'Row {{otherRowNumber}} has the same SKU.',
    duplicate_row: 'This repeats row {{otherRowNumber}}.',
    ambiguous_name:
      'Several records match this name. Rename or archive one of them first.',
    other_owner:
      'You can import only your own customers. Ask your manager to assign this one to you.',
    unknown_owner:
      'No single rep or manager has this name. A new customer becomes yours, and a known one keeps its owner. Import again once they have joined, or use their e-mail address.',
    certificate_locked:
      'This certificate is verified, so only a manager can change it.',
    classification_locked:
      'This product is on an approved order, so only a manager can change this.',
    record_archived: 'This record is archived. Restore it first.',
    unknown_sku: 'No product has this SKU. Import the products first.',
    unknown_customer: 'No customer has this name. Import the customers first.',
    unknown_supplier: 'No partner has this name. Import the partners first.',
    expired: 'Expired goods can’t be taken into stock.',
    duplicate_serial_no: 'This serial number is on record in another batch.',
    batch_dates_mismatch: 'This batch is on record with another date.',
    batch_exists:
      'This batch is on record with another quantity. Correct it with a stock count.',
    balance_has_payments:
      'This opening balance has a payment, so its amount can’t change.',
  },
  errors: {
    too_many_rows:
      'This file has more than {{maxRowCount, number}} rows. Split it into several files.',
    workbook_too_large:
      'This workbook holds more than {{maxMegabytes}} MB of data. Copy the list into a new workbook, or split it.',
    legacy_workbook:
      'This is an old .xls workbook, or one with a password. In Excel or WPS, save it as .xlsx without a password.',
    unreadable_spreadsheet:
      'This isn’t an .xlsx or CSV file, or it is damaged. Open it in Excel or WPS and save it as .xlsx.',
    empty_spreadsheet: 'This file has no rows below its header.',
    unclosed_quote:
      'A quotation mark in row {{rowNumber}} is never closed. Correct it, or save the file as .xlsx.',
    wrong_encoding:
      'The Chinese text in this file isn’t in UTF-8. Excel on Chinese Windows saves CSV files in GBK.',
  },
};
