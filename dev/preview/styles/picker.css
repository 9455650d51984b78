.picker-scrim {
  position: absolute;
  inset: 0;
  background: var(--scrim);
}

.picker {
  position: absolute;
  inset: auto 0 0;
  padding: 8px clamp(6px, 50vw - 154px, 16px) 34px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  font-size: 16px;
  line-height: 22px;

  button,
  select {
    min-width: 44px;
    height: 44px;
  }

  header {
    display: grid;
    grid-template-columns: 72px 1fr 72px;
    align-items: center;
    margin-bottom: 12px;
    padding-bottom: 6px;
    border-bottom: 1px solid var(--border);
    font-weight: 600;
    text-align: center;

    :first-child {
      color: var(--secondary-text);
      font-weight: 500;
    }

    :last-child {
      color: var(--primary-text);
    }
  }
}

.month-selector {
  display: flex;
  gap: 6px;
  padding-left: 4px;

  select {
    padding: 0 14px;
    border-radius: 12px;
    background: var(--inset);
    font-weight: 600;
    appearance: none;
    field-sizing: content;
  }

  button {
    display: grid;
    place-items: center;
    color: var(--primary-text);
  }

  button:first-of-type {
    margin-left: auto;
  }
}

.calendar {
  display: grid;
  grid-template: 36px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;

  small {
    font-weight: 600;
  }

  button {
    border-radius: 50%;
  }

  [aria-current='date'] {
    background: var(--primary-tint);
    color: var(--primary-text);
    font-weight: 600;
  }

  [aria-pressed='true'] {
    background: var(--primary);
    color: white;
    font-weight: 600;
  }
}

.time-wheels {
  position: relative;
  display: flex;
  justify-content: center;

  &::before {
    content: '';
    position: absolute;
    inset: 88px 8px;
    border-radius: 12px;
    background: var(--primary-tint);
  }
}

.wheel {
  width: 76px;
  height: 220px;
  padding: 88px 0;
  overflow-y: auto;
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, black 40% 60%, transparent);
  color: var(--secondary-text);
  font-size: 21px;
  font-variant-numeric: tabular-nums;

  > div {
    display: grid;
    place-items: center;
    height: 44px;
    scroll-snap-align: center;
    cursor: pointer;
  }

  [aria-selected='true'] {
    color: var(--primary-text);
    font-weight: 600;
  }
}
