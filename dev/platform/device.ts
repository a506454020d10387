import type { DeviceAdapter } from '@/platform/device';

import demoDevice from '../device.json';

/** Replaces the device ID with the one that the demo data approves for the test logins. */
export function applyDemoDeviceId(device: DeviceAdapter): DeviceAdapter {
  return { ...device, getDeviceId: async () => demoDevice.deviceId };
}

export function createBrowserDeviceAdapter(): DeviceAdapter {
  return {
    platform: 'android',
    name: 'Pixel 9',
    getDeviceId: async () => localStorage.getItem('crewday.dev.deviceId') ?? demoDevice.deviceId,
  };
}
