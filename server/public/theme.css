:root {
  --background: #ffffff;
  --surface: #f5f7f8;
  --card: #ffffff;
  --border: #e5e7eb;
  --foreground: #111827;
  --muted: #5f6b7a;
  --accent: #0f766e;
  --on-accent: #ffffff;
  --accent-surface: #e3f8f4;
  --waste-text: #92400e;
  --floor: #c5f1e8;
  --wall: #134e4a;
  --grid: #cfd8dc;
  --totals-start: #0f766e;
  --totals-end: #0b3f3c;
  --totals-text: #ffffff;
  --totals-label: #d5f7f0;
  --totals-border: rgb(255 255 255 / 16%);
  --totals-area: #5eead4;
  --totals-waste: #fbbf24;
  --totals-waste-text: #fde68a;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #030712;
    --surface: #111827;
    --card: #161e2e;
    --border: #2b3547;
    --foreground: #f3f4f6;
    --muted: #9ca3af;
    --accent: #2dd4bf;
    --on-accent: #030712;
    --accent-surface: #0c2f30;
    --waste-text: #fbbf24;
    --floor: #114845;
    --wall: #99f6e4;
    --grid: #2b3547;
    --totals-start: #115e59;
    --totals-end: #072c2b;
  }
}

/* Browsers omit backgrounds from print by default, so the totals become dark text on white. */
@media print {
  :root {
    --totals-start: var(--background);
    --totals-end: var(--background);
    --totals-text: var(--foreground);
    --totals-label: var(--muted);
    --totals-border: var(--border);
    --totals-area: var(--accent);
    --totals-waste-text: var(--waste-text);
  }
}
