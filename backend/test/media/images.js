import sharp from 'sharp';

/** Returns a sharp pipeline of one colour. */
export function buildImage({width = 40, height = 20, background = 'red'} = {}) {
  return sharp({create: {width, height, channels: 3, background}});
}

export function postMedia(client, content, fileName = 'scan.jpg') {
  return client
    .buildRequest('post', '/media')
    .attach('file', content, fileName);
}

/** Resolves to the key. */
export async function uploadImage(client, options) {
  const content = await buildImage(options).jpeg().toBuffer();
  const response = await postMedia(client, content).expect(201);
  return response.body.key;
}
