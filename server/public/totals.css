.totals {
  padding: 16px;
  border-radius: 24px;
  background: linear-gradient(135deg, var(--totals-start), var(--totals-end));
  color: var(--totals-label);
  font-size: 0.75rem;
  font-weight: 600;
}

.totals h2 {
  font: inherit;
}

.totals-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 8px;
}

.headline {
  color: var(--totals-text);
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}

.headline small {
  font-size: 0.55em;
}

.room-count {
  font-size: 1.167em;
}

.bar {
  display: block;
  width: 100%;
  height: 8px;
  margin-block: 10px;
}

.bar-area {
  fill: var(--totals-area);
}

.bar-waste {
  fill: var(--totals-waste);
}

.breakdown dd {
  color: var(--totals-text);
  font-size: 1.25em;
  font-weight: 700;
}

.breakdown .waste-area {
  color: var(--totals-waste-text);
}

.buffered-area {
  text-align: end;
}

.totals-notes {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--totals-border);
}

@media screen and (max-width: 36rem) {
  .headline.is-long {
    font-size: min(1.625rem, 7vw);
  }

  .breakdown.is-long > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 8px;
    width: 100%;
  }
}

@media print, (min-width: 56rem) {
  .totals {
    padding: 1.5rem;
    font-size: 0.875rem;
  }

  .headline {
    font-size: 2.5rem;
  }
}

@media print {
  .totals {
    border: 1.5px solid var(--accent);
    border-radius: 20px;
  }
}
