body {
  display: flex;
  flex-direction: column;
  align-items: center;
  background: #e6eaec;
}

#root,
#keyboard {
  width: 100%;
  max-width: 430px;
}

#root {
  min-height: 0;
  overflow: clip;
}

/* A covered screen keeps its layout on a phone. Without one, its list would mount every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root * {
  scrollbar-width: none;
}

#keyboard {
  box-sizing: border-box;
  display: grid;
  flex: none;
  gap: 6px;
  height: clamp(216px, 34.5vh, 291px);
  padding: 6px 6px 4vh;
  background: #d1d5db;
  color: #111827;
  font: 22px sans-serif;
}

#keyboard[hidden] {
  display: none;
}

#keyboard span {
  display: grid;
  place-items: center;
  border-radius: 6px;
  background: #ffffff;
}

#keyboard span::before {
  content: attr(data-key);
}

@media (prefers-color-scheme: dark) {
  #keyboard {
    background: #1f2937;
    color: #f3f4f6;
  }

  #keyboard span {
    background: #4b5563;
  }
}
