import {describe, expect, test} from 'vitest';
import {findCandidates, indexKinds} from '../../src/rules/classification.js';
import {readProductKinds} from '../../src/services/products/classifyProduct.js';
import {createManager} from '../support/accounts.js';

const manager = await createManager();
const kinds = await readProductKinds();

function classifyName(q) {
  return manager.read('/products/classify', {q});
}

describe('GET /products/classify', () => {
  test('returns the specialty, class and code', async () => {
    expect(await classifyName('bone plate')).toMatchObject({
      specialty: 'Orthopaedics',
      deviceClass: 'III',
      catalogCode: '13-01-01',
    });
  });

  test.for([
    ['an everyday name', '冠脉支架', '冠状动脉支架'],
    ['full-width letters', 'Ｂ超', '超声诊断仪'],
    ['a full trade name', '一次性使用无菌导尿管 16Fr', '无菌导尿管'],
    ['the final noun', '甘精胰岛素注射笔', '笔式注射器'],
    ['the name before its accessory', '输液器带针头', '输液器'],
    ['an American plural', 'Hemodialysis machines', '血液透析设备'],
    ['a drug with its dosage form', '阿莫西林胶囊', '阿莫西林'],
    ['an assay of a drug', '胰岛素测定试剂盒', '其他体外诊断试剂'],
    ['a name with inserted words', '防褥疮充气床垫', '电动防褥疮床垫'],
    ['an unlisted drug by its stem', '吉非替尼片', '其他药品制剂'],
    [
      'an analyser named after its assay',
      '糖化血红蛋白仪',
      '糖化血红蛋白分析仪',
    ],
    ['a shortened name', '髋关节', '髋关节假体'],
  ])('matches %s', async ([, query, name]) => {
    expect((await classifyName(query)).candidates[0].name).toBe(name);
  });

  test('does not take an instrument for the implant that it names', async () => {
    expect((await classifyName('髋臼锉')).candidates).toEqual([]);
  });

  test('offers each class of a kind', async () => {
    const {candidates} = await classifyName('心电监护仪');

    expect(candidates.map(({deviceClass}) => deviceClass)).toEqual([
      'II',
      'III',
    ]);
  });

  test.for(['', '%', 'qwerty', 'contract', '红烧肉', '一次性使用', '医疗'])(
    'has no answer for %j',
    async query => {
      expect(await classifyName(query)).toEqual({
        specialty: null,
        deviceClass: null,
        catalogCode: null,
        candidates: [],
      });
    },
  );
});

describe('the table', () => {
  test('covers 22 sub-catalogues, reagents and drugs', () => {
    const groups = kinds.map(({catalogCode}) => catalogCode?.split('-')[0]);

    expect(new Set(groups).size).toBe(24);
  });

  test('leads from every name to its own kind', () => {
    const terms = indexKinds(kinds);

    const misleadingNames = kinds.flatMap(kind =>
      [kind.name, kind.englishName, ...kind.otherNames].filter(
        name => findCandidates(terms, name)[0].name !== kind.name,
      ),
    );

    expect(misleadingNames).toEqual([]);
  });
});
