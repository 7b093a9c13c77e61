import type { Camera } from '../../src/services/types';

/** Returns a drawn JPEG with the current time on it. */
export const canvasCamera: Camera = {
  async takePhoto() {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 640,
      height: 480,
    });
    const context = canvas.getContext('2d');
    if (!context) {
      return { status: 'unavailable' };
    }
    context.fillStyle = `hsl(${Date.now() % 360} 35% 45%)`;
    context.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(context, {
      fillStyle: 'white',
      font: '64px Inter-Bold',
      textAlign: 'center',
    });
    context.fillText(
      new Date().toLocaleTimeString(),
      canvas.width / 2,
      canvas.height / 2,
    );
    return {
      status: 'taken',
      jpegBase64: canvas.toDataURL('image/jpeg').replace(/^.*,/, ''),
    };
  },
};
