import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

interface StoreProduct {
  productId: string;
  displayPrice: string;
  price: number;
}

/** A transaction whose signature StoreKit has verified. */
export interface VerifiedTransaction {
  productId: string;
  /** Epoch milliseconds. */
  expirationTime?: number;
}

/** Each promise rejects with an error whose `code` is a `BillingErrorReason`. */
export interface Spec extends TurboModule {
  /** Omits each identifier that the App Store does not know. */
  getProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  purchaseProduct: (
    productId: string,
    appAccountToken: string,
  ) => Promise<VerifiedTransaction>;
  /** Asks the user to authenticate, then downloads the account's transactions. */
  syncTransactions: () => Promise<void>;
  getCurrentEntitlements: () => Promise<VerifiedTransaction[]>;
  /** Starts to emit `onTransactionUpdate`. Later calls have no effect. */
  observeTransactions: () => void;
  /** Emits the product id after a renewal, a refund, an approval or a purchase on another device. */
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<string>;
}

/** Null on Android. ios/Highseat/StoreKitBillingModule.mm is the implementation. */
export default TurboModuleRegistry.get<Spec>('StoreKitBilling');
