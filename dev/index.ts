// The entry of a debug build on a phone. AppDelegate.swift and MainApplication.kt request it from Metro.
import { registerApp } from '../src/registerApp';
import { createPhoneServices } from '../src/services/createPhoneServices';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeDevice } from './fakes/createFakeDevice';

registerApp({
  ...createPhoneServices(),
  billing: createFakeBilling(createFakeDevice()),
});
