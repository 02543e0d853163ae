export function getCompany(context) {
  return context.company;
}
