export const teamErrors = {
  invite_used: 409,
  last_manager: 409,
  user_deactivated: 409,
  invite_invalid: 422,
  reset_code_invalid: 422,
};
