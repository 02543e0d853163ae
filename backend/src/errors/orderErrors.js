export const orderErrors = {
  invalid_transition: 409,
};
