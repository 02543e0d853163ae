import openApiDocument from '../../backend/openapi.json';
import {getSpecialtyLabel, SPECIALTIES} from './specialties';

test("the specialties and their Chinese labels are the server's", () => {
  const {candidates} =
    openApiDocument.components.schemas.Classification.properties;

  const labels = SPECIALTIES.map(name => [
    name,
    getSpecialtyLabel(name, 'zh-CN'),
  ]);

  expect(Object.fromEntries(labels)).toEqual(
    candidates.items.properties.specialty['x-chinese-labels'],
  );
});
