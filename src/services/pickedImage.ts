export interface PickedImage {
  name: string;
  type: string;
  size: number;
  /** Call `read` or `discard` once, so that no plain copy stays on the device. */
  read(): Promise<Uint8Array>;
  discard(): Promise<void>;
}
