import express from 'express';
import supertest from 'supertest';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {createRouter} from '../../src/http/createRouter.js';
import {handleError} from '../../src/middleware/handleError.js';

const echoRoute = {
  method: 'post',
  path: '/echo',
  permission: null,
  body: z.object({}),
  maxFileBytes: 16,
  fileType: 'text/plain',
  handler: ({file}) => ({content: file.buffer, fileName: file.originalname}),
};

const app = express()
  .use(createRouter([echoRoute], {database: {}, getNow: () => new Date()}))
  .use(handleError);

const startUpload = () => supertest(app).post('/echo');

test('returns a file under its Chinese name', async () => {
  const response = await startUpload().attach(
    'file',
    Buffer.from('content'),
    '产品.txt',
  );

  expect(response.text).toBe('content');
  expect(response.get('Content-Disposition')).toContain(
    "filename*=UTF-8''%E4%BA%A7%E5%93%81.txt",
  );
});

test('refuses a file over maxFileBytes', async () => {
  const response = await startUpload().attach(
    'file',
    Buffer.alloc(17),
    'a.txt',
  );

  expect(response.body.error.code).toBe('payload_too_large');
});

test('requires the file field', async () => {
  const response = await startUpload().field('name', 'value');

  expect(response.body.error.details.fields).toEqual({file: 'required'});
});

test.for([
  ['no boundary', 'multipart/form-data', 'text'],
  [
    'a malformed part header',
    'multipart/form-data; boundary=b',
    '--b\r\n:\r\n\r\n\r\n--b--',
  ],
  [
    'a truncated part',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext',
  ],
])('refuses a multipart body with %s', async ([, contentType, text]) => {
  const response = await startUpload().type(contentType).send(text);

  expect(response.body.error.code).toBe('malformed_request');
});
