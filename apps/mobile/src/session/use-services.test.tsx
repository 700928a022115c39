import { renderHookAsync } from '@testing-library/react-native';
import { useServices } from './use-services';

jest.mock('./app-context', () => ({ startServices: async (ports) => ({ ports }) }));

it('gives a recreated activity the services that are still running', async () => {
  const ports = {};
  const first = await renderHookAsync(() => useServices(ports));
  expect(first.result.current).toEqual({ ports });
  await first.unmountAsync();

  const second = await renderHookAsync(() => useServices(ports));
  expect(second.result.current).toBe(first.result.current);
});
