import {startStores} from '../../../test/startStores';
import {restartStores, setOnline} from '../../../test/syncActions';

const IMAGE = {
  uri: 'file:///scan.jpg',
  name: 'scan.jpg',
  mimeType: 'image/jpeg',
};
const IMAGE_KEY = '7b0e7c1a-52c5-4d0b-9d43-0d6c5d1f2a10';

let app;
let server;

beforeEach(async () => {
  app = await startStores({role: 'manager'});
  ({server} = app);
  server.handleRoute('POST /media', () => ({key: IMAGE_KEY}));
});

function createCertificate() {
  return app.workspace.certificates.createRecord({
    ownerType: 'company',
    ownerId: server.company.id,
    type: 'business_licence',
    number: '91330108MA2GK7L339',
    validTo: null,
    imageKeys: [IMAGE],
  });
}

test('an image that fails to upload stays queued with its certificate', async () => {
  server.isReachable = false;

  const {id} = await createCertificate();

  expect(app.workspace.certificates.getById(id)).toMatchObject({
    imageKeys: [IMAGE],
    syncStatus: 'queued',
  });
  expect(app.deviceServices.images.deleteImage).not.toHaveBeenCalled();
});

test('the certificate is saved with the key once its image is uploaded', async () => {
  server.dropNextRequest('POST /media');

  await createCertificate();
  await app.workspace.sync.syncNow();

  expect(server.records.getRecords('certificates')).toMatchObject([
    {imageKeys: [IMAGE_KEY]},
  ]);
  expect(app.deviceServices.images.deleteImage).toHaveBeenCalledWith(IMAGE);
});

test('an uploaded image is not uploaded again after a restart', async () => {
  server.dropNextRequest('POST /certificates');
  await createCertificate();

  await restartStores(app);

  expect(server.records.getRecords('certificates')).toHaveLength(1);
  expect(server.getRequests('POST /media')).toHaveLength(1);
});

test('an image in two queued writes of a record is uploaded once', async () => {
  const {certificates} = app.workspace;
  await setOnline(app, false);
  const {id} = await createCertificate();
  await certificates.updateRecord(certificates.getById(id), {
    imageKeys: [IMAGE, {...IMAGE, uri: 'file:///second.jpg'}],
  });

  await setOnline(app, true);

  expect(server.getRequests('POST /media')).toHaveLength(2);
});

test('a refusal shown in the form keeps the local image', async () => {
  server.refuseNextRequest('POST /certificates', {
    status: 422,
    code: 'validation_failed',
  });

  await expect(createCertificate()).rejects.toMatchObject({status: 422});

  expect(app.deviceServices.images.deleteImage).not.toHaveBeenCalled();
});
