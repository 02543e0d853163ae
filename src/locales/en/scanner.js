export const scanner = {
  title: 'Scan a label',
  code: 'UDI code',
  codeHint: 'Type the text under the barcode, or use a handheld scanner.',
  submitCode: 'Use this code',
  cameraDenied:
    'Lotwise may not use the camera, so it can’t read labels for you. You can still type the code below.',
  cameraUnavailable: 'No camera is available. Type the code below.',
  missing: {
    udiDi:
      'Now scan the product barcode on the same label. It starts with (01).',
    batchNo:
      'This barcode has no batch number. If the label has a second barcode, scan it now.',
    serialNo:
      'This barcode has no serial number. If the label has a second barcode, scan it now.',
  },
  continue: 'Continue without it',
  unknownCode: 'No product has the code {{udiDi}}',
  linkHint: 'Link it once, and every later scan finds the product.',
  askToLink: 'Ask the warehouse or your manager to link it to a product.',
  link: 'Link to a product',
  hasOtherCode: '{{name}} already has the code {{udiDi}}.',
  replaceCode: 'Replace its code',
  problems: {
    invalid_format:
      'This isn’t a complete UDI code. Use the barcode whose text starts with (01) or MA.',
    invalid_check_digit:
      'The product code’s check digit is wrong. Scan again, or check the 14 digits after (01).',
    invalid_date:
      'This code holds a date that doesn’t exist. Scan again, or check the dates on the label.',
  },
};
