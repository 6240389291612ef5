import type { PermissionName, PermissionStatus, SimulatedDevice } from '../simulatedDevice';

export function getPermission(device: SimulatedDevice, name: PermissionName): PermissionStatus {
  return device.persistentState.getState().permissions[name];
}

export function setPermission(
  device: SimulatedDevice,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  const { permissions } = device.persistentState.getState();
  return device.persistState({ permissions: { ...permissions, [name]: status } });
}

/** Grants an undetermined permission without a prompt. */
export async function requestPermission(
  device: SimulatedDevice,
  name: PermissionName,
): Promise<PermissionStatus> {
  if (getPermission(device, name) === 'undetermined') await setPermission(device, name, 'granted');
  return getPermission(device, name);
}
