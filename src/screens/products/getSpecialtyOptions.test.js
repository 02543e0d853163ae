import {getSpecialtyOptions} from './getSpecialtyOptions';

test('sorts Chinese labels by pinyin', () => {
  const options = getSpecialtyOptions(['Cardiology', 'Orthopaedics'], 'zh-CN');

  expect(options).toEqual([
    {value: 'Orthopaedics', label: '骨科'},
    {value: 'Cardiology', label: '心血管内科'},
  ]);
});

test('uses an unknown specialty as its own label', () => {
  expect(getSpecialtyOptions(['运动医学'], 'zh-CN')).toEqual([
    {value: '运动医学', label: '运动医学'},
  ]);
});
