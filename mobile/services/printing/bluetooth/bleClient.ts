import type { Characteristic, Device, State, Subscription } from 'react-native-ble-plx';

export type BleState = `${State}`;
export type BleAdvertisement = Pick<Device, 'id' | 'name' | 'localName' | 'serviceUUIDs'>;
export type BleCharacteristic = Pick<
  Characteristic,
  'uuid' | 'isWritableWithResponse' | 'isNotifiable' | 'isIndicatable'
>;
export type BleListener<Value> = (error: Error | null, value: Value | null) => void;

type WriteCharacteristic = (
  deviceId: string,
  serviceUuid: string,
  characteristicUuid: string,
  base64Value: string,
) => Promise<unknown>;

/** The part of react-native-ble-plx's `BleManager` that the app uses. */
export interface BleClient {
  onStateChange(listener: (state: BleState) => void, emitCurrentState: boolean): Subscription;
  startDeviceScan(
    serviceUuids: null,
    options: { scanMode: number },
    listener: BleListener<BleAdvertisement>,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string): Promise<{ mtu: number }>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  isDeviceConnected(deviceId: string): Promise<boolean>;
  requestMTUForDevice(deviceId: string, mtu: number): Promise<{ mtu: number }>;
  requestConnectionPriorityForDevice(deviceId: string, priority: number): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<unknown>;
  servicesForDevice(deviceId: string): Promise<{ uuid: string }[]>;
  characteristicsForDevice(deviceId: string, serviceUuid: string): Promise<BleCharacteristic[]>;
  writeCharacteristicWithResponseForDevice: WriteCharacteristic;
  writeCharacteristicWithoutResponseForDevice: WriteCharacteristic;
  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<{ value: string | null }>,
  ): Subscription;
}

export interface BluetoothPermissions {
  checkPermissions(): Promise<boolean>;
  /** Shows the system prompt unless the permissions are granted, or denied for good. */
  requestPermissions(): Promise<boolean>;
}
