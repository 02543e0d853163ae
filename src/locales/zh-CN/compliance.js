export const compliance = {
  errors: {certificate_invalid: '此订单所需的证照缺失或已失效。'},
};
