// Every organization here is fictional.

export const SUPPLIERS = [
  {
    name: '苏州安捷骨科器械有限公司',
    region: '苏州',
    category: '骨科植入',
    specialty: 'Orthopaedics',
  },
  {
    name: '上海澜心介入医疗科技有限公司',
    region: '上海',
    category: '心血管介入',
    specialty: 'Cardiology',
  },
  {
    name: '常州锐合外科器械有限公司',
    region: '常州',
    category: '外科耗材',
    specialty: 'General surgery',
  },
  {
    name: '江西洁安医用耗材有限公司',
    region: '南昌',
    category: '护理耗材',
    specialty: 'Nursing',
  },
  {
    name: '深圳恒瑞康医疗电子有限公司',
    region: '深圳',
    category: '监护与麻醉',
    specialty: 'Anaesthesia and critical care',
  },
  {
    name: '杭州博源生物技术有限公司',
    region: '杭州',
    category: '检验试剂',
    kind: 'both',
    specialty: 'Laboratory medicine',
  },
  {
    name: '佛山贝齿口腔材料有限公司',
    region: '佛山',
    category: '口腔材料',
    kind: 'distributor',
    specialty: 'Dentistry',
  },
  {
    name: '安徽济川堂制药有限公司',
    region: '合肥',
    category: '药品',
    specialty: 'Pharmacy',
  },
];

// The first two characters of a name are its city.
const CUSTOMER_NAMES_BY_TYPE = {
  hospital: `杭州滨江人民医院 杭州钱塘骨科医院 嘉兴南湖妇产医院 宁波甬江中心医院 绍兴镜湖人民医院 湖州苕溪中医院
    金华婺江医院 台州椒南中心医院 温州瓯北第二医院 杭州运河心血管病医院 衢州信安人民医院 丽水南明医院
    舟山海天医院 宁波东钱湖康复医院 杭州良渚第三医院 嘉兴秀水骨伤医院`,
  distributor: `宁波永安医疗器械贸易有限公司 温州华泰医疗设备有限公司 金华众诚医药有限公司 台州瑞丰医疗科技有限公司
    绍兴越达医疗供应链有限公司 湖州德联医疗器械有限公司`,
  pharmacy: `绍兴康民大药房 湖州仁和大药房 杭州同心堂药店 嘉兴百姓缘大药房 宁波四明康药房 金华益寿堂药店
    温州鹿鸣大药房 杭州春晖连锁药房`,
  clinic: `嘉兴湖畔口腔门诊部 杭州西溪雅贝口腔诊所 宁波鄞城安康诊所 绍兴兰亭中西医门诊部 杭州未来城全科诊所
    台州海门口腔门诊部 湖州太湖康复诊所 金华双龙综合门诊部`,
  other: '杭州颐乐养老护理院 宁波明州体检中心',
};

export const CUSTOMERS = Object.entries(CUSTOMER_NAMES_BY_TYPE).flatMap(
  ([type, names]) =>
    names.split(/\s+/).map(name => ({name, type, region: name.slice(0, 2)})),
);
