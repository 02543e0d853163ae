const TICKETS = [
  {
    day: -21,
    issue: '到货外箱受潮，科室要求更换',
    status: 'closed',
    resolution: '运输途中淋雨，内包装完好。已换货并通知承运商加盖防雨布。',
  },
  {
    day: -14,
    issue: '标签印刷模糊，UDI 码无法扫描',
    category: 'quality_complaint',
    status: 'closed',
    resolution: '厂家确认喷码机故障，已补发合格品并提交整改报告。',
  },
  {
    day: -5,
    issue: '验收时发现 3 件内包装封口不严',
    category: 'quality_complaint',
    status: 'in_progress',
  },
  {
    day: -2,
    issue: '一名患者使用后局部红肿，停用后好转',
    category: 'adverse_event',
    status: 'in_progress',
  },
  {day: -1, issue: '设备科要求补寄本批次的出厂检验报告'},
  {day: 0, issue: '新入职护士需要一次产品使用培训'},
];

/** Adds each ticket for a batch that its customer had received by then. */
export async function seedTickets(demo) {
  const {items: shipments} = await demo.manager.read('/stock-moves', {
    reason: 'ship',
    sort: 'newest',
    limit: 500,
  });
  for (const [index, {day, ...fields}] of TICKETS.entries()) {
    demo.setDay(day);
    const earlierShipments = shipments.filter(
      ({createdAt}) => new Date(createdAt) < demo.dependencies.getNow(),
    );
    const {orderId, productId, batchId} = earlierShipments[index * 3];
    const order = await demo.manager.read(`/orders/${orderId}`);
    await demo.service.create('/service-tickets', {
      customerId: order.counterpartyId,
      productId,
      batchId,
      ...fields,
    });
  }
}
