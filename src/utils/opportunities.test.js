import {buildBoardColumns} from './opportunities';

function getColumn(stage, opportunities) {
  const columns = buildBoardColumns(
    opportunities.map(fields => ({stage, amountFen: 0, ...fields})),
    '2027-04-01',
  );
  return columns.find(column => column.stage === stage);
}

test('totals the amounts of a stage', () => {
  const column = getColumn('quoted', [
    {amountFen: 100},
    {amountFen: 250},
    {amountFen: 900, stage: 'lead'},
  ]);

  expect(column.totalFen).toBe(350);
});

test('sorts an open stage by expected close, with undated opportunities last', () => {
  const column = getColumn('lead', [
    {id: 'undated', expectedClose: null},
    {id: 'june', expectedClose: '2027-06-01'},
    {id: 'may', expectedClose: '2027-05-01'},
  ]);

  expect(column.opportunities.map(({id}) => id)).toEqual([
    'may',
    'june',
    'undated',
  ]);
});

test('omits opportunities that closed more than 90 days ago', () => {
  const column = getColumn('won', [
    {id: 'old', closedOn: '2026-12-31'},
    {id: 'recent', closedOn: '2027-01-01'},
    {id: 'queued', closedOn: null},
  ]);

  expect(column.opportunities.map(({id}) => id)).toEqual(['queued', 'recent']);
});
