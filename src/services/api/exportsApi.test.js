import {createSelectionBody} from './exportsApi';

test('selects the records by id, in their order', () => {
  expect(createSelectionBody([{id: 'b'}, {id: 'a'}])).toEqual({
    ids: ['b', 'a'],
  });
});

test('refuses more than 20,000 records', () => {
  const records = Array(20_001).fill({id: 'a'});

  expect(() => createSelectionBody(records)).toThrow(
    expect.objectContaining({code: 'export_too_large'}),
  );
});
