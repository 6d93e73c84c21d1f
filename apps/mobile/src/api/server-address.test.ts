import { serverAddress } from './server-address';

const setAddress = (address) => Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: address });

beforeEach(() => {
  global.__DEV__ = false;
});

afterEach(() => {
  global.__DEV__ = true;
  setAddress('');
});

test('a release build uses the HTTPS address that it was given', () => {
  setAddress('https://tienda.example/');
  expect(serverAddress()).toBe('https://tienda.example');
});

test.each(['http://tienda.example', ''])('a release build refuses the address "%s"', (address) => {
  setAddress(address);
  expect(serverAddress).toThrow('EXPO_PUBLIC_SERVER_URL');
});
