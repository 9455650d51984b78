.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px;
  min-height: 100%;
}

.panel-column {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 16px;
}

.panel-status {
  margin-top: 40vh;
  color: var(--secondary-text);
  text-align: center;
}

.panel-drawer {
  position: fixed;
  z-index: 10000;
  inset: 0;
  padding: 0 18px 30px;
  overflow-y: auto;
  border-top: 50px solid var(--page);
  background: var(--page);
}

.panel-tab {
  position: fixed;
  z-index: 10001;
  top: 34%;
  right: 0;
  display: grid;
  place-items: center;
  width: 16px;
  height: 52px;
  border-radius: 10px 0 0 10px;
  background: rgb(73 66 99 / 75%);
  color: white;
}

.panel-section {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--card-shadow);

  h2 {
    color: var(--primary-text);
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  [role='alert'] {
    color: var(--danger);
  }
}

.section-link {
  position: absolute;
  right: 16px;
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--info);
  font-size: 12px;
  font-weight: 600;
  text-decoration: none;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  button {
    display: grid;
    grid-template-columns: 32px 1fr;
    align-items: center;
    column-gap: 8px;
    padding: 8px;
    border-radius: 14px;
    background: var(--inset);
    text-align: left;
    white-space: nowrap;
  }

  span {
    grid-row: span 2;
    border-radius: 50%;
    background: var(--primary);
    color: white;
    font-weight: 700;
    line-height: 32px;
    text-align: center;
  }

  small {
    font-size: 11px;
    line-height: 14px;
  }
}

/* Size containment makes a log scroll in the remaining space, so that new entries move no control. */
.log {
  display: flex;
  flex: 1 0 56px;
  flex-direction: column;
  gap: 6px;
  overflow-y: auto;
  border-radius: 12px;
  contain: size;
  scrollbar-width: thin;

  &.tall {
    flex-basis: 130px;
  }

  &:empty {
    border: 1px dashed var(--track);
  }

  &:empty::before {
    content: attr(data-empty-text);
    margin: auto 12px;
    color: var(--secondary-text);
    font-size: 12px;
    text-align: center;
  }
}

.log-entry {
  display: flex;
  gap: 10px;
  padding: 9px 12px;
  border-radius: 12px;
  background: var(--inset);
  overflow-wrap: anywhere;

  > svg {
    margin-top: 2px;
    color: var(--info);
  }

  > div {
    display: grid;
    justify-items: start;
  }
}
