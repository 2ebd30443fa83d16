import { pickImages } from './gallery';

test('a HEIC photo is named and typed as the JPEG that it became', async () => {
  expect(await pickImages(1)).toMatchObject([
    { name: 'map.jpg', type: 'image/jpeg' },
  ]);
});
