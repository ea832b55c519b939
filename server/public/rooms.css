.rooms {
  --plan-size: min(64px, 16.25vw);
  margin-top: 12px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.rooms-empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 24px;
  text-align: center;
}

.room {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 12px;
  padding: 10px 12px 10px 10px;
}

.room + .room {
  border-top: 1px solid var(--border);
}

.room-text {
  display: grid;
  align-content: center;
  row-gap: 2px;
}

.room-title,
.room-dimensions {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
}

.room-title {
  justify-content: space-between;
}

.room-total {
  font-weight: 700;
}

.room-dimensions,
.room-total.is-unpriced,
.rooms-empty p {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 500;
}

.chip {
  padding: 1px 8px;
  border-radius: 10px;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
}

.formula,
.room-headings {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
}

.formula span {
  display: inline-block;
}

.formula small {
  font: inherit;
}

.formula-buffer {
  color: var(--waste-text);
}

.room-headings {
  display: none;
}

/* Skips the layout of off-screen rooms in long estimates. */
@media screen {
  .room:nth-of-type(n + 50) {
    content-visibility: auto;
    contain-intrinsic-height: auto 64px;
  }
}

/* With enough width, the terms of each formula line up as the columns of a table. */
@media print, (min-width: 56rem) {
  .rooms {
    --figure-columns: 14rem;
  }

  .rooms.has-prices,
  .rooms.has-waste {
    --figure-columns: 10rem 7rem 11rem;
  }

  .rooms.has-prices.has-waste {
    --figure-columns: 7rem 4rem 8rem 7rem 9rem;
  }

  .room {
    padding: 0.75rem 1.5rem 0.75rem 0.75rem;
    break-inside: avoid;
  }

  .room-headings,
  .room-text {
    display: grid;
    grid-template-columns: minmax(0, 1fr) var(--figure-columns);
    column-gap: 0.25rem;
    text-align: end;
  }

  .room-headings {
    padding: 0.75rem 1.5rem 0.75rem 1rem;
    border-bottom: 1px solid var(--border);
  }

  .room-title,
  .formula {
    display: contents;
  }

  .room-headings :first-child,
  .room-title h2,
  .room-dimensions {
    grid-column: 1;
    text-align: start;
  }

  .room-title h2 {
    grid-row: 1;
  }

  .formula span,
  .room-total {
    grid-row: 1 / span 2;
    align-self: center;
  }

  .formula {
    font-size: 0.875rem;
  }

  .room-total {
    grid-column: -2;
  }

  .rooms:not(.has-prices) .formula-quantity {
    display: none;
  }
}

@media print {
  .formula,
  .room-dimensions,
  .room-headings {
    color: var(--foreground);
    font-size: 0.9375rem;
  }
}
