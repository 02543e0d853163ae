export const accountErrors = {
  invalid_credentials: 401,
  account_deactivated: 401,
  duplicate_email: 409,
};
