import { Linking, Platform } from 'react-native';
import type { Links, Unsubscribe } from '../types/services';

const ANDROID_APPLICATION_ID = 'app.highseat';
const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

function buildSubscriptionUrl(productId: string | null): string {
  if (Platform.OS === 'ios') {
    return APP_STORE_SUBSCRIPTIONS_URL;
  }
  return productId
    ? `${PLAY_STORE_SUBSCRIPTIONS_URL}?sku=${productId}&package=${ANDROID_APPLICATION_ID}`
    : PLAY_STORE_SUBSCRIPTIONS_URL;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

function subscribeToDeepLink(listener: (url: string) => void): Unsubscribe {
  let isSubscribed = true;
  void Linking.getInitialURL().then(url => {
    if (url && isSubscribed) {
      listener(url);
    }
  });
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

export function createLinks(): Links {
  return {
    openUrl,
    openSystemSettings: () => Linking.openSettings(),
    openSubscriptionManagement: productId =>
      openUrl(buildSubscriptionUrl(productId)),
    subscribeToDeepLink,
  };
}
