import { createFakeServices } from '../../test/support/fakeServices';
import { createLiveStore } from '../store/liveStore';
import { WifiBinding } from './WifiBinding';

beforeEach(() => jest.useFakeTimers());

function createBinding() {
  const { network } = createFakeServices();
  const liveStore = createLiveStore();
  return { network, liveStore, binding: new WifiBinding(network, liveStore) };
}

/** A phone without Wi-Fi, whose requests stay open until `connectWifi`. */
function createBindingWithoutWifi() {
  const { network, binding } = createBinding();
  const resolvers: (() => void)[] = [];
  jest
    .spyOn(network, 'bindToWifi')
    .mockImplementation(() => new Promise(resolve => resolvers.push(resolve)));
  async function connectWifi() {
    network.isBoundToWifi = true;
    resolvers.forEach(resolve => resolve());
    await jest.advanceTimersByTimeAsync(0);
  }
  async function bindUntilTimeout() {
    const result = binding.bind().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(5_000);
    return result;
  }
  return { network, binding, connectWifi, bindUntilTimeout };
}

test('rejects after 5 s without Wi-Fi', async () => {
  const { bindUntilTimeout } = createBindingWithoutWifi();

  expect(await bindUntilTimeout()).toMatchObject({
    code: 'network_unreachable',
  });
});

test('releases a binding that resolves after its timeout', async () => {
  const { network, connectWifi, bindUntilTimeout } = createBindingWithoutWifi();
  await bindUntilTimeout();

  await connectWifi();

  expect(network.isBoundToWifi).toBe(false);
});

test('keeps one platform request open across timeouts', async () => {
  const { network, bindUntilTimeout } = createBindingWithoutWifi();

  await bindUntilTimeout();
  await bindUntilTimeout();

  expect(network.bindToWifi).toHaveBeenCalledTimes(1);
});

test('keeps a late binding that a newer call is waiting for', async () => {
  const { network, binding, connectWifi, bindUntilTimeout } =
    createBindingWithoutWifi();
  await bindUntilTimeout();
  const newerCall = binding.bind();

  await connectWifi();
  await newerCall;

  expect(network.isBoundToWifi).toBe(true);
});

test('rejects a call whose binding was released meanwhile, so that it never uses mobile data', async () => {
  const { binding, connectWifi } = createBindingWithoutWifi();
  const result = binding.bind().catch((error: unknown) => error);

  await binding.release();
  await connectWifi();

  expect(await result).toMatchObject({ code: 'network_unreachable' });
});

test('requests the binding again after the platform refused it', async () => {
  const { network, binding } = createBinding();
  jest.spyOn(network, 'bindToWifi').mockRejectedValueOnce(new Error('Refused'));
  await expect(binding.bind()).rejects.toMatchObject({
    code: 'network_unreachable',
  });

  await binding.bind();

  expect(network.isBoundToWifi).toBe(true);
});

test('refuses a server call during a lease', async () => {
  const { binding } = createBinding();

  binding.acquireLease();

  await expect(binding.prepareServerCall()).rejects.toMatchObject({
    code: 'direct_mode',
  });
});

test('stays bound until the last lease ends, even when another is ended twice', async () => {
  const { network, binding } = createBinding();
  const releaseFirstLease = binding.acquireLease();
  const releaseSecondLease = binding.acquireLease();
  await binding.bind();

  releaseFirstLease();
  releaseFirstLease();
  expect(network.isBoundToWifi).toBe(true);

  releaseSecondLease();
  expect(network.isBoundToWifi).toBe(false);
});

test('resumes server traffic when a task under a lease fails', async () => {
  const { liveStore, binding } = createBinding();

  await expect(
    binding.runWithLease(() => Promise.reject(new Error('Failed'))),
  ).rejects.toThrow('Failed');

  expect(liveStore.getState().isServerPaused).toBe(false);
});
