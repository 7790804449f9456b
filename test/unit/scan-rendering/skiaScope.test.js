import { runInSkiaScope } from '@/imaging/domain/skia/skiaScope';

test('resources outlive the asynchronous work and are then disposed', async () => {
  const resource = { dispose: jest.fn() };
  await runInSkiaScope({}, async ({ trackResource }) => {
    await Promise.resolve(trackResource(resource));
    expect(resource.dispose).not.toHaveBeenCalled();
  });
  expect(resource.dispose).toHaveBeenCalledTimes(1);
});

test('resources are disposed when the work fails', async () => {
  const resource = { dispose: jest.fn() };
  const result = runInSkiaScope({}, async ({ trackResource }) => {
    trackResource(resource);
    throw new Error('draw failed');
  });
  await expect(result).rejects.toThrow('draw failed');
  expect(resource.dispose).toHaveBeenCalledTimes(1);
});
