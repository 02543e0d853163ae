export const TEST_PASSWORD = 'lotwise-demo';

export const TEST_LOGINS = [
  {role: 'manager', email: 'manager@example.com', displayName: '陈静'},
  {role: 'sales', email: 'sales@example.com', displayName: '王磊'},
  {role: 'warehouse', email: 'warehouse@example.com', displayName: '赵国强'},
  {role: 'finance', email: 'finance@example.com', displayName: '刘晓燕'},
  {role: 'service', email: 'service@example.com', displayName: '孙浩'},
];
