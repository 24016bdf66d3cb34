import type { DevicePorts } from '../../ports/Ports';
export const createPhonePorts = () => ({}) as DevicePorts;
