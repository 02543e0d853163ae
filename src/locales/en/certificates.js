export const certificates = {
  errors: {
    certificate_locked:
      'This certificate is verified. Only a manager can change it; you can add scans or renew it.',
  },
};
