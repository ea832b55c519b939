// PLACEHOLDER: the drawing owner replaces this file.
import type { Drawing } from '@/types/drawing.types';
export const DrawingScreen = (_props: {
  initialDrawing: Drawing;
  inputUnit: string;
  displayUnit: string;
  roomLabel: string;
  onChange: (d: Drawing) => void;
  onDone: (d: Drawing) => void;
  onClose: () => void;
}) => null;
