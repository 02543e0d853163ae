export const finance = {
  errors: {payment_exceeds_balance: '超过了未结金额{{balanceFen}}。'},
};
