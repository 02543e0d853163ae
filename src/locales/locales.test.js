import {readdirSync, readFileSync} from 'fs';
import path from 'path';
import openApiDocument from '../../backend/openapi.json';
import {i18n} from './i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(/_(zero|one|other)$/, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

function getKeys(language) {
  return new Set(listKeys(i18n.getResourceBundle(language, 'translation')));
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source =>
      [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(match => match[1]),
    );
}

test('Chinese and English have the same keys', () => {
  expect([...getKeys('zh-CN')].sort()).toEqual([...getKeys('en')].sort());
});

test('every key that the source names has a text', () => {
  const keys = getKeys('en');

  expect(listKeysInSource().filter(key => !keys.has(key))).toEqual([]);
});

test('every error code of the API has a text', () => {
  const keys = getKeys('en');
  const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(errorCodes.filter(code => !keys.has(`errors.${code}`))).toEqual([]);
});
