const FORMER_REP = {
  role: 'sales',
  email: 'zhou.bin@example.com',
  displayName: '周斌',
};
const CUSTOMERS = [
  {name: '湖州南浔仁济医院', type: 'hospital', region: '湖州'},
  {name: '德清春晖口腔门诊部', type: 'clinic', region: '湖州'},
  {name: '长兴百姓缘大药房', type: 'pharmacy', region: '湖州'},
];

/** Adds a deactivated rep whose customers and opportunity are unassigned. */
export async function seedFormerRep(demo) {
  demo.setDay(-20);
  const rep = await demo.addUser(FORMER_REP);
  const customers = [];
  for (const fields of CUSTOMERS) {
    customers.push(await rep.create('/customers', fields));
  }
  await rep.create('/opportunities', {
    customerId: customers[0].id,
    title: '手术室耗材年度采购',
    amountFen: 8_600_000,
    stage: 'qualified',
  });
  demo.setDay(-1);
  await demo.manager.create(`/users/${rep.user.id}/deactivate`);
}
