import { setUpContractApi } from '../../support/contractApi';
import { createJpeg } from '../../support/images';
import { buildChange } from '../../support/records';
import { TARGETS } from '../../support/testServer';

describe.each(TARGETS)('%s', (_name, setUpTarget) => {
  const { session, callApi, postSync, buildFailure, uploadPhoto } = setUpContractApi(setUpTarget);

  test('returns an uploaded file', async () => {
    const jpeg = await createJpeg();
    const { remoteUrl } = (await uploadPhoto('photo', jpeg)).data;
    const { data } = await callApi('get', remoteUrl, undefined, session, {
      responseType: 'arraybuffer',
    });
    expect(Buffer.from(data).equals(jpeg)).toBe(true);
  });

  test.each(['before', 'after'])(
    'sets remoteUrl when the file arrives %s its record',
    async (order) => {
      const steps = [
        async () => uploadPhoto('photo', await createJpeg()),
        () => postSync({ changes: [buildChange('photos', { id: 'photo' })] }),
      ];
      for (const runStep of order === 'before' ? steps : steps.reverse()) await runStep();
      expect((await postSync()).changes[0].record.remoteUrl).toBe('/photos/photo');
    },
  );

  test('ignores the fields that a device may not set', async () => {
    const { record } = buildChange('photos');
    await postSync({
      changes: [
        {
          table: 'photos',
          record: {
            ...record,
            remoteUrl: '/elsewhere',
            localUri: 'file:///a',
            uploadState: 'failed',
          },
        },
      ],
    });
    expect((await postSync()).changes[0].record).toEqual(record);
  });

  test('refuses a file that is no JPEG', async () => {
    expect(await uploadPhoto('photo', 'plain text')).toMatchObject(
      buildFailure(415, 'invalid_photo'),
    );
  });

  test('deletes a file, however often it is asked', async () => {
    await uploadPhoto('photo', await createJpeg());
    const statuses = [];
    for (const method of ['delete', 'delete', 'get'])
      statuses.push((await callApi(method, '/photos/photo')).status);
    expect(statuses).toEqual([204, 204, 404]);
  });
});
