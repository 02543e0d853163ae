import {parseCertificateText} from './parseCertificateText';

function parseLines(...lines) {
  return parseCertificateText(lines.join('\n'));
}

describe('misread wording', () => {
  test.each([
    ['苏城注淮20212141234', 'number', '苏械注准20212141234'],
    ['国械注迸20213130482', 'number', '国械注进20213130482'],
    ['浙杭药监械经菅各20220118号', 'number', '浙杭药监械经营备20220118号'],
    ['有效期室：2027年5月6曰', 'validTo', '2027-05-06'],
    ['有效期至：2027年1O月l6日', 'validTo', '2027-10-16'],
    ['有效期至：二〇二七年五月二十—日', 'validTo', '2027-05-21'],
    ['药品经营\n许可证', 'type', 'drug_trading_permit'],
  ])('reads %j', (text, field, expectedValue) => {
    expect(parseCertificateText(text)[field]).toBe(expectedValue);
  });

  test('keeps a look-alike character in the name of a city', () => {
    expect(parseLines('备案号：苏盐城械备20190123号').number).toBe(
      '苏盐城械备20190123号',
    );
  });
});

describe('types and numbers', () => {
  test.each([
    ['药品生产许可证\n编号：浙20000321', 'production_permit', '浙20000321'],
    [
      '渝05药监械经营许20220118号',
      'device_trading_permit',
      '渝05药监械经营许20220118号',
    ],
    [
      '医疗机构执业许可证\nPDY10023-533010817A1002',
      'institution_permit',
      'PDY10023-533010817A1002',
    ],
    ['授权书\n编号：SQ-2026-14', 'authorization', 'SQ-2026-14'],
    ['EC Certificate (MDD)\nNo. G1 012345 0003', 'other', 'G1 012345 0003'],
    ['Certificate GB19/00417\nISO 13485:2016', 'other', 'GB19/00417'],
    [
      'ISO 9001 认证\n91330108MA2GK7L339\n注册号：0350Q1027R0',
      'other',
      '0350Q1027R0',
    ],
  ])('reads %j', (text, type, number) => {
    expect(parseCertificateText(text)).toMatchObject({type, number});
  });

  test('does not take an invoice for a business licence', () => {
    expect(
      parseLines('增值税普通发票', '纳税人识别号：91330108MA2GK7L339'),
    ).toMatchObject({type: null, number: null});
  });

  test('proposes no institution number that lacks a character', () => {
    expect(
      parseLines('医疗机构执业许可证', 'PDY10023-53301081A1002').number,
    ).toBeNull();
  });
});

describe('issuers', () => {
  test.each([
    ['发证部门：宁波市\n市场监督管\n理局', '宁波市市场监督管理局'],
    ['发证机关：宁波市民政局', '宁波市民政局'],
    [
      '被授权方：甬江医药有限公司\n授权方：明州器械有限公司',
      '明州器械有限公司',
    ],
    ['质量管理体系认证证书\n东海质量认证中心', '东海质量认证中心'],
    ['For and on behalf of Northern Assurance:', 'Northern Assurance'],
    [
      'Audited by DEKRA Certification B.V. in Arnhem',
      'DEKRA Certification B.V.',
    ],
  ])('reads %j', (text, issuer) => {
    expect(parseCertificateText(text).issuer).toBe(issuer);
  });
});

describe('periods', () => {
  test.each([
    ['after an end label', '有效期至：2022年5月6日至2026年5月5日'],
    ['below 自 and 至', '许可期限：自\n至\n2022年5月6日\n2026年5月5日'],
    [
      'above 年月日',
      '许可期限：自 2022 05 06\n年 月 日\n至 2026 05 05\n年 月 日',
    ],
    ['after "Valid:"', 'Valid: 6 May 2022 – 5 May 2026'],
    [
      'in a column of values',
      '名称\n成立日期\n营业期限\n明州器械有限公司\n2022年5月6日\n2022年5月6日至2026年5月5日',
    ],
  ])('reads a period %s', (description, text) => {
    expect(parseCertificateText(text)).toMatchObject({
      validFrom: '2022-05-06',
      validTo: '2026-05-05',
    });
  });

  test('proposes no end when 自 and 至 share one date', () => {
    expect(parseLines('许可期限：自', '至', '2022年5月6日').validTo).toBeNull();
  });

  test("does not take a period in a licence's scope for its unreadable term", () => {
    expect(
      parseLines(
        '营业执照',
        '成立日期 2018年1月5日',
        '营业期限',
        '经营范围 药品零售（2022年5月6日至2026年5月5日）',
      ).validTo,
    ).toBeNull();
  });

  test("reads a drug approval's end and not the drug's shelf life", () => {
    expect(
      parseLines('药品有效期 24个月', '药品批准文号有效期 2026-05-05').validTo,
    ).toBe('2026-05-05');
  });

  test('starts a filing on its plain date', () => {
    expect(
      parseLines('第一类医疗器械备案凭证', '日期：2022年5月6日').validFrom,
    ).toBe('2022-05-06');
  });

  test('ignores the plain date of a document that is not a filing', () => {
    expect(parseLines('送货单', '日期：2022年5月6日').validFrom).toBeNull();
  });
});
