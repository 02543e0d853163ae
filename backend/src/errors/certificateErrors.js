export const certificateErrors = {
  certificate_locked: 403,
  certificate_invalid: 422,
};
