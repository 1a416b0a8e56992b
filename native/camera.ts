import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../app/device/camera';
import { CodeScanner } from './code-scanner';

export const camera: Camera = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  CodeScanner,
};
