import type { Camera } from '../../app/device/camera';
import { CodeScanner } from './code-scanner';

export const camera: Camera = {
  async requestPermission() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      // getUserMedia also rejects without a webcam, where pictures stand in for it.
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state !== 'denied';
    }
  },

  CodeScanner,
};
