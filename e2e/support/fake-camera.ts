export type CameraPermission = 'granted' | 'prompt' | 'denied';

export interface CameraScene {
  permission: CameraPermission;
  labelUrl: string | null;
}

declare global {
  interface Window {
    /** Exposed by `Phone`, so that the scene survives a restart. */
    getCameraScene(): Promise<CameraScene>;
  }
}

/**
 * Runs in the page, and so cannot refer to anything outside its body. Replaces the webcam with a
 * canvas stream, from which expo-camera decodes labels and takes photos as from any other.
 */
export function installFakeCamera(): void {
  const FRAME_INTERVAL_MS = 250;
  const LABEL_MAX_PIXELS = 900;
  let wasPromptAccepted = false;

  async function loadImage(url: string): Promise<HTMLImageElement> {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    return image;
  }

  async function drawFrame(canvas: HTMLCanvasElement): Promise<void> {
    const { labelUrl } = await window.getCameraScene();
    const backdrop = await loadImage(labelUrl ? '/workbench.jpg' : '/sample-photo.jpg');
    const label = labelUrl && (await loadImage(labelUrl));
    const context = canvas.getContext('2d')!;
    context.drawImage(backdrop, 0, 0, canvas.width, canvas.height);
    if (!label) return;
    const scale = Math.min(1, LABEL_MAX_PIXELS / Math.max(label.width, label.height));
    const [width, height] = [label.width * scale, label.height * scale];
    const [left, top] = [(canvas.width - width) / 2, (canvas.height - height) / 2];
    context.drawImage(label, Math.round(left), Math.round(top), width, height);
  }

  navigator.mediaDevices.getUserMedia = async () => {
    const { permission } = await window.getCameraScene();
    if (permission === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    wasPromptAccepted = true;

    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 1280 });
    await drawFrame(canvas);
    const stream = canvas.captureStream();
    const track = stream.getVideoTracks()[0]!;
    // expo-camera mirrors a stream that does not name itself as the back camera.
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
    const timer = setInterval(() => {
      if (track.readyState === 'ended') clearInterval(timer);
      else void drawFrame(canvas);
    }, FRAME_INTERVAL_MS);
    return stream;
  };

  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (descriptor) => {
    const status = await queryPermission(descriptor);
    if (descriptor.name !== 'camera') return status;
    const { permission } = await window.getCameraScene();
    const value = permission === 'prompt' && wasPromptAccepted ? 'granted' : permission;
    return Object.defineProperty(status, 'state', { value });
  };
}
