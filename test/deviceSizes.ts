export const DEVICE_SIZES = {
  phone: { width: 390, height: 790 },
  landscapePhone: { width: 790, height: 366 },
  handheld: { width: 320, height: 568 },
  tablet: { width: 1180, height: 796 },
  portraitTablet: { width: 800, height: 1180 },
};

export type DeviceSizeName = keyof typeof DEVICE_SIZES;
