export const orderErrors = {
  invalid_transition: 409,
  credit_limit_exceeded: 422,
};
