export const settings = {
  business: '业务',
  preferences: '偏好设置',
  language: '语言',
  languages: {system: '跟随系统', en: 'English', 'zh-CN': '简体中文'},
  colorScheme: '外观',
  colorSchemes: {system: '跟随系统', light: '浅色', dark: '深色'},
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessage: '企业数据将从本机移除。',
  menu: {
    products: '产品',
    partners: '供应商与经销商',
    certificates: '证照',
    finance: '财务',
    opportunities: '商机',
  },
};
