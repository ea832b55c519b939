/** Browser tests set `window.previewOptions` to choose the server and to inject faults. */
export interface PreviewOptions {
  apiUrl?: string;
  /** Stands in for the phone's text size setting. */
  fontScale?: number;
  /** `hang` never settles, which holds a loading or saving state on screen. */
  storageFaults?: { keys?: Fault; roomReads?: Fault; writes?: Fault };
  isFileAccessDenied?: boolean;
}

export type Fault = 'reject' | 'hang';

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}
