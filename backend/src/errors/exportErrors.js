export const exportErrors = {
  export_too_large: 422,
  export_out_of_date: 422,
};
