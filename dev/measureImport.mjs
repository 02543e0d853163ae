// Usage: node dev/measureImport.mjs SERVER_URL [RESOURCE...]
// Registers two companies on that server, so use a development database.
import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';

const ROW_COUNT = 20_000;
const HEALTH_INTERVAL_MS = 50;
const [serverUrl, ...otherResources] = process.argv.slice(2);

async function sendRequest(path, options) {
  const response = await fetch(serverUrl + path, options);
  if (!response.ok) {
    throw new Error(`${path} returned ${await response.text()}`);
  }
  return response;
}

/** Returns the request headers of a new company's manager. */
async function registerCompany() {
  const response = await sendRequest('/auth/register', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      companyName: 'Import measurement',
      licenceNo: '91330108MA2GK7L339',
      displayName: 'Manager',
      email: `${randomUUID()}@example.com`,
      password: randomUUID(),
    }),
  });
  return {Authorization: `Bearer ${(await response.json()).accessToken}`};
}

function buildCsv(header, buildLine) {
  const lines = Array.from({length: ROW_COUNT}, (_, index) => buildLine(index));
  return new Blob([[header, ...lines].join('\n')]);
}

async function measureSlowestHealthCheck(signal) {
  let slowestMs = 0;
  while (!signal.aborted) {
    const startTime = Date.now();
    await sendRequest('/health');
    slowestMs = Math.max(slowestMs, Date.now() - startTime);
    await setTimeout(HEALTH_INTERVAL_MS);
  }
  return slowestMs;
}

async function measureImport(label, headers, resource, file) {
  const body = new FormData();
  body.append('opId', randomUUID());
  body.append('file', file);
  const controller = new AbortController();
  const healthCheck = measureSlowestHealthCheck(controller.signal);
  const startTime = Date.now();
  const response = await sendRequest(`/imports/${resource}`, {
    method: 'POST',
    headers,
    body,
  });
  const {createdCount} = await response.json();
  const elapsedMs = Date.now() - startTime;
  controller.abort();
  console.log(
    `${resource}, ${label}: ${createdCount} created in ${elapsedMs} ms; slowest /health ${await healthCheck} ms`,
  );
}

const csvByResource = {
  products: buildCsv(
    '商品编号,产品名称,规格型号,单位,生产企业,管理类别,销售价,注册证号,注册证有效期至',
    index =>
      `P${index},金属锁定接骨板${index},${index % 12}孔,块,常州安捷医疗器械有限公司,三类,1280.50,国械注准2021313${index},2099-06-30`,
  ),
  customers: buildCsv(
    '客户名称,客户类型,营业执照号,营业期限,许可证号,许可证有效期,联系人,手机号码',
    index =>
      `第${index}人民医院,医院,L${index},长期,PDY${index},2099-12-31,王主任,13800000000`,
  ),
  'opening-stock': buildCsv(
    '商品编号,批号,有效期至,数量',
    index => `P${index},L${index},2099-12-31,100`,
  ),
  'opening-balances': buildCsv(
    '客户名称,期初应收',
    index => `第${index}人民医院,1000`,
  ),
};

const headers = await registerCompany();
for (const resource of ['products', ...otherResources]) {
  await measureImport('CSV', headers, resource, csvByResource[resource]);
}
const workbook = await (
  await sendRequest('/exports/products', {headers})
).blob();
await measureImport('.xlsx', await registerCompany(), 'products', workbook);
await measureImport('.xlsx, unchanged', headers, 'products', workbook);
