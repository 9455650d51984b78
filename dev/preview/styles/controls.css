.control-row {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 36px;

  > svg {
    color: var(--secondary-text);
  }

  > span {
    flex: 1;
    font-weight: 500;
    white-space: nowrap;
  }

  > b {
    width: 44px;
    text-align: right;
  }

  input {
    width: 160px;
  }

  [type='tel'] {
    height: 28px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 9px;
    background: var(--inset);

    &:focus {
      border-color: var(--info);
    }
  }

  [type='range'] {
    height: 5px;
    border-radius: 3px;
    background: var(--track) linear-gradient(var(--primary) 0 0) no-repeat;
    accent-color: var(--primary);
    appearance: none;
    cursor: pointer;
  }
}

.switch-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 24px;
}

.switch {
  flex: none;
  width: 38px;
  padding: 2px;
  border-radius: 11px;
  background: var(--track);

  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: white;
    transition: translate 150ms;
  }

  &[aria-checked='true'] {
    background: var(--primary);

    &::before {
      translate: 16px;
    }
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--inset);
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;

  button {
    flex: auto;
    padding: 3px 10px;
    border-radius: 8px;
  }

  .panel-section > & button {
    flex: 1;
    padding: 6px 0;
    font-size: 13px;
  }

  [aria-checked='true'] {
    background: var(--raised);
    box-shadow: 0 1px 3px rgb(34 27 51 / 14%);
    color: var(--text);
  }
}

.chip {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 4px;
  height: 28px;
  padding: 0 11px;
  border-radius: 9px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 12px;
  font-weight: 600;

  &[aria-pressed='true'] {
    background: var(--primary);
    color: white;
  }
}

.landmarks {
  display: flex;
  gap: 4px;

  .chip {
    flex: auto;
    padding: 0;
    text-transform: capitalize;
  }
}

.scan-buttons {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 6px 6px 12px;
  border-radius: 14px;
  background: var(--info-tint);
  color: var(--info);

  span {
    flex: 1;
    font-size: 12px;
    line-height: 15px;
  }

  button {
    flex: 1;
    height: 32px;
    border-radius: 9px;
    background: var(--surface);
    font-weight: 600;
  }
}
