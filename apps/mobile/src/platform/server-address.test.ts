import { expect, it } from 'vitest';
import { requireHttps } from './server-address';

it('takes an https address', () => {
  expect(requireHttps('https://clinic.example')).toBe('https://clinic.example');
});

it.each([undefined, '', 'http://clinic.example', 'clinic.example'])('refuses %j', (address) => {
  expect(() => requireHttps(address)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
