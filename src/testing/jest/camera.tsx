import { createPermissionHook, type PermissionResponse, PermissionStatus } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const { GRANTED, DENIED, UNDETERMINED } = PermissionStatus;
const PERMISSIONS = {
  unasked: { status: UNDETERMINED, granted: false, canAskAgain: true, expires: 'never' },
  allowed: { status: GRANTED, granted: true, canAskAgain: true, expires: 'never' },
  blocked: { status: DENIED, granted: false, canAskAgain: false, expires: 'never' },
} satisfies Record<string, PermissionResponse>;

type Access = keyof typeof PERMISSIONS;

/** What the system says now, and what the user will answer at its prompt. */
export const camera: { access: Access; answer: Access } = { access: 'allowed', answer: 'allowed' };

export const useCameraPermissions = createPermissionHook({
  getMethod: async () => PERMISSIONS[camera.access],
  async requestMethod() {
    if (camera.access === 'unasked') camera.access = camera.answer;
    return PERMISSIONS[camera.access];
  },
});

/** A test shows it a code by firing `barcodeScanned`. */
export function CameraView(props: CameraViewProps): ReactElement {
  return <View {...props} testID="camera" />;
}
