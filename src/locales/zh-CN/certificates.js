export const certificates = {
  errors: {
    certificate_locked:
      '证照已审核，只有管理员可以修改；你可以补充扫描件或换证。',
  },
};
