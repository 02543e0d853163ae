export const scanner = {
  title: '扫码',
  code: 'UDI 码',
  codeHint: '可输入条码下方的字符，或使用扫码枪。',
  submitCode: '使用此码',
  cameraDenied: '未获得相机权限，无法扫描标签。你仍可在下方手动输入。',
  cameraUnavailable: '相机不可用，请在下方手动输入。',
  missing: {
    udiDi: '请继续扫描同一标签上以 (01) 开头的产品条码。',
    batchNo: '此条码不含批号。如标签上还有第二个条码，请继续扫描。',
    serialNo: '此条码不含序列号。如标签上还有第二个条码，请继续扫描。',
  },
  continue: '跳过并继续',
  unknownCode: '没有产品使用编码 {{udiDi}}',
  linkHint: '关联一次，以后扫码即可识别该产品。',
  askToLink: '请联系采购或管理员将其关联到产品。',
  link: '关联产品',
  hasOtherCode: '{{name}}已有编码 {{udiDi}}。',
  replaceCode: '替换原编码',
  problems: {
    invalid_format: '这不是完整的 UDI 码。请使用以 (01) 或 MA 开头的条码。',
    invalid_check_digit:
      '产品标识的校验位有误。请重新扫描，或核对 (01) 后的14位数字。',
    invalid_date: '条码中的日期不存在。请重新扫描，或核对标签上的日期。',
  },
};
