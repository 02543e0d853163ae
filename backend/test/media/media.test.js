import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {createCertificate} from '../support/trading.js';
import {buildImage, postMedia, uploadImage} from './images.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

async function readStoredMetadata(content, query) {
  const {body} = await postMedia(manager, content);
  return sharp(await manager.read(`/media/${body.key}`, query)).metadata();
}

function createCompanyCertificate(imageKeys) {
  return createCertificate(manager, {
    ownerType: 'company',
    ownerId: manager.user.companyId,
    type: 'business_licence',
    imageKeys,
  });
}

describe('POST /media', () => {
  test.for(['jpeg', 'png', 'webp'])(
    'stores %s whatever the file name says',
    async format => {
      const content = await buildImage().toFormat(format).toBuffer();
      const {body} = await postMedia(manager, content, 'scan.txt');

      const response = await manager.get(`/media/${body.key}`);

      expect(response.type).toBe(`image/${format}`);
    },
  );

  test('gives concurrent uploads of one image the same key', async () => {
    const keys = await Promise.all([1, 2, 3].map(() => uploadImage(manager)));

    expect(new Set(keys).size).toBe(1);
  });

  test('removes the location', async () => {
    const content = await buildImage()
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1'}})
      .jpeg()
      .toBuffer();

    expect(await readStoredMetadata(content)).not.toHaveProperty('exif');
  });

  test('applies the orientation', async () => {
    const content = await buildImage({width: 40, height: 20})
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();

    expect(await readStoredMetadata(content)).toMatchObject({
      width: 20,
      height: 40,
    });
  });

  test('stores a thumbnail', async () => {
    const content = await buildImage({width: 800, height: 400})
      .png()
      .toBuffer();

    expect(
      await readStoredMetadata(content, {variant: 'thumbnail'}),
    ).toMatchObject({format: 'jpeg', width: 320, height: 160});
  });

  test.for([
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', Buffer.from('ffd8ffe000', 'hex')],
  ])('refuses %s with 415', async ([, content]) => {
    expect((await postMedia(manager, content)).status).toBe(415);
  });

  test('refuses a file over 10 MB', async () => {
    const content = Buffer.alloc(10 * 1024 * 1024 + 1);

    expect((await postMedia(manager, content)).status).toBe(413);
  });

  test('refuses a small file that declares too many pixels', async () => {
    const content = await buildImage().jpeg().toBuffer();
    const frameHeaderIndex = content.indexOf('ffc0', 0, 'hex');
    content.writeUInt16BE(30_000, frameHeaderIndex + 5);
    content.writeUInt16BE(30_000, frameHeaderIndex + 7);

    expect((await postMedia(manager, content)).status).toBe(413);
  });
});

describe('GET /media/:key', () => {
  test('hides an unattached image from other users', async () => {
    const key = await uploadImage(await createColleague(manager, 'sales'));

    expect((await manager.get(`/media/${key}`)).status).toBe(404);
  });

  test.for([
    ['sales', 200],
    ['service', 404],
  ])(
    "answers %s with %i for a company certificate's scan",
    async ([role, status]) => {
      const key = await uploadImage(manager);
      await createCompanyCertificate([key]);
      const colleague = await createColleague(manager, role);

      expect((await colleague.get(`/media/${key}`)).status).toBe(status);
    },
  );

  test("hides a customer's scan from its uploader after a reassignment", async () => {
    const rep = await createColleague(manager, 'sales');
    const customer = await rep.create('/customers', {name: 'Lakeside Clinic'});
    const key = await uploadImage(rep);
    await createCertificate(rep, {
      ownerType: 'customer',
      ownerId: customer.id,
      type: 'business_licence',
      imageKeys: [key],
    });

    await manager.create('/customers/reassign', {
      customerIds: [customer.id],
      ownerId: manager.user.id,
    });

    expect((await rep.get(`/media/${key}`)).status).toBe(404);
  });

  test("shows a product's photo to a role that only reads products", async () => {
    const key = await uploadImage(manager);
    await manager.create('/products', {sku: 'A', name: 'A', imageKeys: [key]});
    const serviceUser = await createColleague(manager, 'service');

    expect((await serviceUser.get(`/media/${key}`)).status).toBe(200);
  });
});

describe('imageKeys', () => {
  test('refuses a key that was never uploaded', async () => {
    const response = await manager.post('/products', {
      sku: 'A',
      name: 'A',
      imageKeys: [randomUUID()],
    });

    expect(response.body.error.details.fields).toEqual({imageKeys: 'invalid'});
  });

  test('stores a repeated key once', async () => {
    const key = await uploadImage(manager);

    const {imageKeys} = await createCompanyCertificate([key, key]);

    expect(imageKeys).toEqual([key]);
  });
});

describe('a later upload', () => {
  let key;

  async function getStatusAfterUpload(isoTime) {
    setNow(isoTime);
    await uploadImage(manager, {background: 'blue'});
    return (await manager.get(`/media/${key}`)).status;
  }

  beforeEach(async () => {
    key = await uploadImage(manager);
  });

  test('deletes an image that no record holds after 30 days', async () => {
    expect(await getStatusAfterUpload('2027-02-10T02:00:00Z')).toBe(404);
  });

  test('keeps such an image for the first 30 days', async () => {
    expect(await getStatusAfterUpload('2027-02-09T02:00:00Z')).toBe(200);
  });

  test("keeps a certificate's scan", async () => {
    await createCompanyCertificate([key]);

    expect(await getStatusAfterUpload('2028-01-10T02:00:00Z')).toBe(200);
  });

  test("keeps a product's photo", async () => {
    await manager.create('/products', {sku: 'A', name: 'A', imageKeys: [key]});

    expect(await getStatusAfterUpload('2028-01-10T02:00:00Z')).toBe(200);
  });

  test('keeps an image that was uploaded again since', async () => {
    setNow('2027-02-01T02:00:00Z');
    await uploadImage(manager);

    expect(await getStatusAfterUpload('2027-02-10T02:00:00Z')).toBe(200);
  });
});
