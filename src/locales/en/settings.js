export const settings = {
  business: 'Business',
  preferences: 'Preferences',
  language: 'Language',
  languages: {system: 'Same as device', en: 'English', 'zh-CN': '简体中文'},
  colorScheme: 'Appearance',
  colorSchemes: {system: 'Same as device', light: 'Light', dark: 'Dark'},
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your company’s data will be removed from this device.',
  menu: {
    products: 'Products',
    partners: 'Partners',
    certificates: 'Certificates',
    finance: 'Finance',
    opportunities: 'Opportunities',
  },
};
