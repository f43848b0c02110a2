import plist from 'plist';
import { describe, expect, it } from 'vitest';
import { findIosViolations } from './findIosViolations';

const INFO_PLIST = {
  CFBundleDisplayName: 'Topstitch',
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  NSBluetoothAlwaysUsageDescription: 'Topstitch prints labels.',
  NSCameraUsageDescription: 'Topstitch scans labels.',
  NSLocalNetworkUsageDescription: 'Topstitch sends inspections.',
  UISupportedInterfaceOrientations: ['Portrait', 'UpsideDown', 'LandscapeLeft', 'LandscapeRight'],
  UIUserInterfaceStyle: 'Light',
};

describe('findIosViolations', () => {
  it('accepts the required prompts and settings', () => {
    expect(findIosViolations(plist.build(INFO_PLIST))).toEqual([]);
  });

  it('reports a missing prompt', () => {
    const { NSLocalNetworkUsageDescription, ...infoPlist } = INFO_PLIST;

    expect(findIosViolations(plist.build(infoPlist))).toEqual([
      expect.stringContaining('NSLocalNetworkUsageDescription'),
    ]);
  });

  it.each([
    ['NSMicrophoneUsageDescription', 'Topstitch records audio.'],
    ['NSCameraUsageDescription', 'Allow $(PRODUCT_NAME) to access your camera'],
    ['NSAppTransportSecurity', { NSAllowsArbitraryLoads: true }],
    ['NSBonjourServices', ['_expo._tcp']],
    ['UIBackgroundModes', ['bluetooth-central']],
    ['UISupportedInterfaceOrientations', ['Portrait']],
    ['UIUserInterfaceStyle', 'Automatic'],
  ])('reports %s set to %j', (key, value) => {
    const violations = findIosViolations(plist.build({ ...INFO_PLIST, [key]: value }));

    expect(violations).toEqual([expect.stringContaining(key)]);
  });
});
