export function getOpenQty(line) {
  return line.qty - line.fulfilledQty;
}
