import { NativeModule, SharedObject } from 'expo-modules-core';
import { Platform } from 'react-native';

import { phone } from './phone';

class NativeResponse extends SharedObject {
  reply: Response;

  get status() {
    return this.reply.status;
  }

  get _rawHeaders() {
    return [...this.reply.headers];
  }

  text() {
    return this.reply.text();
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(url, { method, headers }, body) {
    if (!phone.online) throw new Error('The Internet connection appears to be offline.');
    if (!url.startsWith(`${outside.serverUrl}/`)) throw new Error(`The app called ${url}.`);
    this.response.reply = await outside.fetch(url, { method, headers, body });
  }

  cancel() {}
}

const ExpoNetwork = Object.assign(new NativeModule(), {
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
});

export function setOnline(isConnected: boolean) {
  phone.online = isConnected;
  ExpoNetwork.emit('onNetworkStateChanged', { isConnected });
}

const ExpoIap = Object.assign(new NativeModule(), {
  initConnection: async () => true,
  async fetchProducts(...request) {
    const [type, [id]] = Platform.OS === 'ios' ? [request[0].type, request[0].skus] : request;
    return [{ id, type, platform: Platform.OS, displayPrice: '€7.00' }];
  },
  getAvailableItems: async () =>
    phone.ownedProducts.map((productId) => ({
      id: '1',
      productId,
      store: Platform.OS === 'ios' ? 'apple' : 'google',
      purchaseState: 'purchased',
      transactionId: '1',
      transactionDate: Date.now(),
      quantity: 1,
      isAutoRenewing: false,
    })),
});

export const networkModules = {
  ExpoFetchModule: { NativeRequest, NativeResponse },
  ExpoIap,
  ExpoNetwork,
};
