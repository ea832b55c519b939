export const BUFFER_PRESETS = ['0', '5', '10', '15', '20'] as const;
