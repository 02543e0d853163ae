import fc from 'fast-check';
import {parseCertificateText} from './parseCertificateText';

const NO_PROPOSAL = {
  type: null,
  number: null,
  issuer: null,
  validFrom: null,
  validTo: null,
  hasNoExpiry: null,
};

function parseLines(...lines) {
  return parseCertificateText(lines.join('\n'));
}

describe('whole certificates', () => {
  test('reads a renewed registration', () => {
    expect(
      parseLines(
        '中华人民共和国医疗器械注册证',
        '备注 原注册证编号：国械注准20183460112',
        '注册证编号：国械注准 20233130482',
        '审批部门：国家药品监督管理局',
        '批准日期：二〇二三年一月五日',
        '生效日期：二〇二三年四月十二日',
        '有效期至：二〇二八年四月十一日',
      ),
    ).toEqual({
      type: 'registration',
      number: '国械注准20233130482',
      issuer: '国家药品监督管理局',
      validFrom: '2023-04-12',
      validTo: '2028-04-11',
      hasNoExpiry: false,
    });
  });

  test('reads a licence whose scope quotes a permit', () => {
    expect(
      parseLines(
        '统一社会信用代码',
        '91330108MA2GK7L339 (1/1)',
        '营 业 执 照',
        '经营范围 凭《医疗器械经营许可证》',
        '经营，有效期至2024年03月01日',
        '成立日期 2018年01月05日',
        '营业期限 2018年01月05日至 长期',
        '登记机关',
        '国家市场监督管理总局监制',
      ),
    ).toEqual({
      type: 'business_licence',
      number: '91330108MA2GK7L339',
      issuer: null,
      validFrom: '2018-01-05',
      validTo: null,
      hasNoExpiry: true,
    });
  });

  test('reads a permit that is printed in two columns', () => {
    expect(
      parseLines(
        '医疗器械经营许可证',
        '统一社会信用代码：91330108MA2GK7L339',
        '许可证编号：浙杭药监械经营许20220118号',
        '许可期限：自 2022 年 5 月 6 日',
        '发证部门：杭州市市场监督管理局',
        '至 2027 年 5 月 5 日',
        '发证日期：2023 年 8 月 1 日',
      ),
    ).toEqual({
      type: 'device_trading_permit',
      number: '浙杭药监械经营许20220118号',
      issuer: '杭州市市场监督管理局',
      validFrom: '2022-05-06',
      validTo: '2027-05-05',
      hasNoExpiry: false,
    });
  });

  test('reads an English certificate', () => {
    expect(
      parseLines(
        'Certificate of GMP Compliance',
        'Certificate No.: UK GMP 4471/22',
        'Issued by: Northern Medicines Agency',
        'Date of issue: 3rd March 2024',
        'Expiry date: March 2, 2027',
      ),
    ).toEqual({
      type: 'gmp',
      number: 'UK GMP 4471/22',
      issuer: 'Northern Medicines Agency',
      validFrom: '2024-03-03',
      validTo: '2027-03-02',
      hasNoExpiry: false,
    });
  });

  test('proposes no issuer whose name is partly lost', () => {
    expect(parseLines('备案单位湖区市场监督管理局').issuer).toBeNull();
  });

  test.each(['', null, '送货单 2024年5月6日 合计 20240506'])(
    'proposes nothing for %j',
    text => {
      expect(parseCertificateText(text)).toEqual(NO_PROPOSAL);
    },
  );
});

describe('numbers', () => {
  test.each([
    ['苏械注准20212141234', 'registration'],
    ['国食药监械(进)字2013第3400287号', 'registration'],
    ['浙杭械备20190123号', 'registration'],
    ['国药准字HJ20171234', 'registration'],
    ['粤深食药监械经营备20190456号', 'device_trading_filing'],
    ['苏食药监械生产许20010089号', 'production_permit'],
    ['浙AA571000123', 'drug_trading_permit'],
    ['91330108MA2GK7L339', 'business_licence'],
  ])('takes the type from %s', (number, type) => {
    expect(parseLines(`编号：${number}`)).toMatchObject({type, number});
  });

  test.each([
    ['国械注准２０２３３１３０４８２', '国械注准20233130482'],
    ['国械注准2O233l30482', '国械注准20233130482'],
    ['编号：一浙杭药监械经营备20220118号', '浙杭药监械经营备20220118号'],
    ['9133O1O8MA2GK7L339', '91330108MA2GK7L339'],
    ['营业执照\n注册号 330108000012345', '330108000012345'],
    [
      '医疗机构执业许可证\n登记号 PDY10023533010817A1002',
      'PDY10023533010817A1002',
    ],
  ])('reads %j', (text, number) => {
    expect(parseCertificateText(text).number).toBe(number);
  });

  test.each([
    ['a wrong check character', '营业执照\n91330108MA2GK7L338'],
    ['a missing digit', '国械注准2023313048'],
    ['an extra digit', '国械注准202331304821'],
    ['a misread province', '办宁药监械经营许20220118号'],
    ["a permit's credit code", '许可证编号：\n91330108MA2GK7L339'],
  ])('proposes no number for %s', (description, text) => {
    expect(parseCertificateText(text).number).toBeNull();
  });
});

describe('dates', () => {
  test.each([
    ['2024 年09 月09 日', '2024-09-09'],
    ['2023年06月21', '2023-06-21'],
    ['2019-12-31', '2019-12-31'],
    ['20170327', '2017-03-27'],
    ['二〇一三年十月二十九日', '2013-10-29'],
    ['二0一五年十二月十日', '2015-12-10'],
    ['二零零四年一月三十一日', '2004-01-31'],
    ['05-Nov-2026', '2026-11-05'],
    ['25/04/2026', '2026-04-25'],
    ['03/04/2026', null],
    ['2027年02月30日', null],
    ['2023年06月2', null],
  ])('reads %s as %s', (spelling, validTo) => {
    expect(parseLines(`有效期至：${spelling}`).validTo).toBe(validTo);
  });

  test.each(['长期', '永久', '不约定期限', '无固定期限'])(
    'reads %s as no expiry',
    term => {
      expect(parseLines(`营业期限 ${term}`).hasNoExpiry).toBe(true);
    },
  );

  test('does not read an unreadable date as no expiry', () => {
    expect(parseLines('适用于长期植入', '有效期至：20■年')).toEqual(
      NO_PROPOSAL,
    );
  });

  test('pairs a column of labels with a column of dates', () => {
    expect(
      parseLines('批准日期：', '有效期至：', '2021年3月2日', '2026年3月1日'),
    ).toMatchObject({validFrom: '2021-03-02', validTo: '2026-03-01'});
  });

  test('takes an unlabelled date five years before the end as the start', () => {
    expect(parseLines('2021年3月2日', '有效期至2026年3月1日').validFrom).toBe(
      '2021-03-02',
    );
  });

  test('proposes no date when two labels share one', () => {
    expect(parseLines('批准日期：', '有效期至：', '2021年3月2日')).toEqual(
      NO_PROPOSAL,
    );
  });

  test('proposes no date when the period ends before it starts', () => {
    expect(parseLines('有效期限：2026-03-01至2021-03-02')).toEqual(NO_PROPOSAL);
  });
});

describe('arbitrary text', () => {
  const FRAGMENTS = [
    ...'有效期至 许可期限 自 至 长期 原 2024 年 月 日 二〇 十 0 O - / : ( 国械注准 浙 市 发证部门 营业执照'.split(
      ' ',
    ),
    ...[' ', '\n', '2024-01-02', 'Certificate No. ', 'Issued by ', 'March '],
  ];

  test('never throws, and proposes only ordered calendar dates', () => {
    const fragment = fc.oneof(
      {weight: 9, arbitrary: fc.constantFrom(...FRAGMENTS)},
      {weight: 1, arbitrary: fc.string({unit: 'binary'})},
    );
    fc.assert(
      fc.property(fc.array(fragment, {size: 'medium'}), fragments => {
        const {validFrom, validTo} = parseCertificateText(fragments.join(''));
        const dates = [validFrom ?? '1900-01-01', validTo ?? '2100-01-01'];

        expect(dates.join()).toMatch(/^\d{4}-\d\d-\d\d,\d{4}-\d\d-\d\d$/);
        expect(dates[0] < dates[1]).toBe(true);
      }),
      {seed: 2027, numRuns: 2000},
    );
  });

  // Catastrophic backtracking would not finish on a text of this length.
  test.each(FRAGMENTS)('finishes on %j repeated 50,000 times', fragment => {
    expect(parseCertificateText(fragment.repeat(50_000)).number).toBeNull();
  });
});
