export const SURNAMES = [...'赵钱孙周吴郑冯蒋沈韩杨朱秦许何吕'];

export const CONTACT_ROLES_BY_TYPE = {
  hospital: [
    {salutation: '科长', title: '设备科科长', note: '周二、周四上午在办公室'},
    {salutation: '主任', title: '骨科主任'},
  ],
  distributor: [
    {salutation: '总', title: '总经理'},
    {salutation: '会计', title: '财务', note: '每月 25 日对账'},
  ],
  pharmacy: [{salutation: '店长', title: '店长'}],
  clinic: [{salutation: '医生', title: '负责人'}],
  other: [{salutation: '老师', title: '采购'}],
};

export const TOUCHPOINTS = [
  {type: 'visit', notes: '采购希望周五前拿到锁定接骨板的报价。'},
  {type: 'visit', notes: '送去留置针样品，先试用两周再反馈。'},
  {type: 'visit', notes: '清点库存，敷料和手套下月需要补货。'},
  {type: 'call', notes: '确认了送货时间，上午十点前送到库房。'},
  {type: 'call', notes: '对方财务答复月底前安排付款。'},
  {type: 'message', notes: '微信发送了新版注册证和授权书。'},
  {type: 'meeting', notes: '产品说明会，重点介绍了监护仪的售后方案。'},
  {type: 'email', notes: '已发送年度供货协议草案。'},
];

export const OPPORTUNITIES = [
  {stage: 'lead', title: '新院区护理耗材', amountFen: 32_000_000},
  {stage: 'lead', title: '吻合器替换进口品牌', amountFen: 14_500_000},
  {stage: 'lead', title: '检验试剂试用', amountFen: 4_800_000},
  {stage: 'lead', title: '雾化器冬季备货', amountFen: 2_600_000},
  {stage: 'lead', title: '医用敷料年度供货', amountFen: 7_200_000},
  {stage: 'qualified', title: '介入导管入院', amountFen: 41_000_000},
  {stage: 'qualified', title: '留置针季度补货', amountFen: 5_400_000},
  {stage: 'qualified', title: '麻醉耗材打包供应', amountFen: 12_800_000},
  {stage: 'qualified', title: '输液泵 × 20', amountFen: 9_600_000},
  {stage: 'quoted', title: '创伤接骨板年度采购', amountFen: 18_000_000},
  {stage: 'quoted', title: '病人监护仪 × 12', amountFen: 26_400_000},
  {stage: 'quoted', title: '血糖仪及试纸', amountFen: 6_600_000},
  {stage: 'negotiating', title: '脊柱内固定系统', amountFen: 21_000_000},
  {stage: 'negotiating', title: '手术缝线框架协议', amountFen: 8_800_000},
  {stage: 'won', title: '外科手套半年用量', amountFen: 3_900_000},
  {stage: 'won', title: '注射器续签', amountFen: 5_100_000},
  {
    stage: 'lost',
    title: '球囊导管招标',
    amountFen: 28_000_000,
    lostReason: '竞品集采中选，价格低 18%',
  },
  {
    stage: 'lost',
    title: '心电图机更新',
    amountFen: 7_500_000,
    lostReason: '今年预算取消',
  },
  // Closed today, so that the current month always has a win rate.
  {day: 0, stage: 'won', title: '留置针年度框架', amountFen: 16_800_000},
  {day: 0, stage: 'won', title: '骨水泥补货', amountFen: 4_200_000},
  {
    day: 0,
    stage: 'lost',
    title: '护理垫集中采购',
    amountFen: 5_600_000,
    lostReason: '账期要求过长',
  },
];
