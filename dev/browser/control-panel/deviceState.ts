import { create } from 'zustand';
import { persist } from 'zustand/middleware';

type DeviceState = {
  isCameraDenied: boolean;
  isScannerUnavailable: boolean;
  isDiskFull: boolean;
  isOffline: boolean;
  clockOffsetDays: number;
};

const INITIAL_STATE: DeviceState = {
  isCameraDenied: false,
  isScannerUnavailable: false,
  isDiskFull: false,
  isOffline: false,
  clockOffsetDays: 0,
};

/** The conditions that the stand-ins simulate. They persist across reloads. */
export const useDeviceState = create(persist(() => INITIAL_STATE, { name: 'simulatedDevice' }));
