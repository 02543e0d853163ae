export const certificateErrors = {
  certificate_locked: 403,
  certificate_invalid: 422,
  certificate_pack_too_large: 422,
};
