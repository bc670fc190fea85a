interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a code lies in relation to the scanner's frame. */
type CodePosition = 'inside' | 'outside' | 'unknown';

/** `repeat` is a code that was reported as `new` and has not left the view since. */
type DetectionKind = 'new' | 'repeat' | 'ignored';

/** A code that is not detected for this long has left the view. */
export const ABSENCE_TIMEOUT_MS = 2000;

/** A camera that has just started detects nothing until it has focused. */
const FOCUS_DELAY_MS = 3000;

/** Just above the 500 ms for which expo-camera suppresses identical detections. */
const FRAME_LOCK_MS = 600;

const OUTSIDE_DELAY_MS = 1000;

export function getCodePosition(bounds: Rectangle | null, frame: Rectangle | null): CodePosition {
  if (!bounds || !frame) return 'unknown';
  const offsetX = bounds.x + bounds.width / 2 - frame.x;
  const offsetY = bounds.y + bounds.height / 2 - frame.y;
  const isInside =
    offsetX >= 0 && offsetX <= frame.width && offsetY >= 0 && offsetY <= frame.height;
  return isInside ? 'inside' : 'outside';
}

/**
 * Reduces the camera's stream of detections to one scan for each label that the user aims at.
 * A scanned code locks the frame against its neighbours for as long as it stays inside. A code
 * outside the frame counts only after `OUTSIDE_DELAY_MS` without a better one.
 */
export class ScanFilter {
  /** For each scanned value, the time at which it counts as out of view. */
  private readonly expiryTimes = new Map<string, number>();
  private frameLockedUntil = 0;
  private outsideSince = -Infinity;

  classifyDetection(value: string, position: CodePosition, now: number): DetectionKind {
    const isRepeat = now < (this.expiryTimes.get(value) ?? 0);
    if (!isRepeat && !this.admitCode(position, now)) return 'ignored';

    this.expiryTimes.set(value, now + ABSENCE_TIMEOUT_MS);
    this.outsideSince = -Infinity;
    if (position === 'inside') this.frameLockedUntil = now + FRAME_LOCK_MS;
    return isRepeat ? 'repeat' : 'new';
  }

  /** Call it when the camera stops: a code that is in view cannot be seen to leave. */
  suspendTimeouts(now: number): void {
    for (const [value, expiryTime] of this.expiryTimes) {
      if (now < expiryTime) this.expiryTimes.set(value, Infinity);
      else this.expiryTimes.delete(value);
    }
  }

  resumeTimeouts(now: number): void {
    for (const value of this.expiryTimes.keys()) {
      this.expiryTimes.set(value, now + FOCUS_DELAY_MS + ABSENCE_TIMEOUT_MS);
    }
  }

  clearCodes(): void {
    this.expiryTimes.clear();
  }

  private admitCode(position: CodePosition, now: number): boolean {
    if (now < this.frameLockedUntil) return false;
    if (position !== 'outside') return true;
    if (now - this.outsideSince > ABSENCE_TIMEOUT_MS) this.outsideSince = now;
    return now - this.outsideSince >= OUTSIDE_DELAY_MS;
  }
}
