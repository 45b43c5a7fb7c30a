import { Socket } from 'node:net';
import { NativeModules } from 'react-native';

const GLOBAL_API_NAMES = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
];

/**
 * Makes every network API throw for the rest of the test file. Returns the list
 * to which each call adds its API's name, so that a caught error still shows.
 */
export function disableNetwork() {
  const calledApiNames: string[] = [];

  function createFailingApi(apiName: string) {
    return function failNetworkCall(): never {
      calledApiNames.push(apiName);
      throw new Error(`${apiName} was called while the network is disabled.`);
    };
  }

  for (const apiName of GLOBAL_API_NAMES) {
    Reflect.set(globalThis, apiName, createFailingApi(apiName));
  }
  NativeModules.Networking.sendRequest = createFailingApi('Networking');
  NativeModules.WebSocketModule.connect = createFailingApi('WebSocketModule');
  jest
    .spyOn(Socket.prototype, 'connect')
    .mockImplementation(createFailingApi('net.Socket'));
  return calledApiNames;
}
