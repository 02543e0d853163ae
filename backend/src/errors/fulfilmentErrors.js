export const fulfilmentErrors = {
  duplicate_serial_no: 409,
  batch_dates_mismatch: 422,
  batch_not_saleable: 422,
  qty_exceeds_open_qty: 422,
  qty_exceeds_returnable_qty: 422,
  temperature_out_of_range: 422,
};
