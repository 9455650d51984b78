.watch {
  display: flex;
  align-items: center;
  gap: 16px;
}

.watch-body {
  position: relative;
  padding: 22px 0;

  /* The strap. */
  &::before {
    content: '';
    position: absolute;
    inset: 0 36px;
    border-radius: 16px;
    background: light-dark(#a9bffa, #3b4c8c);
  }

  /* The side keys. */
  &::after {
    content: '';
    position: absolute;
    inset: 72px -5px 72px 100%;
    border-radius: 0 4px 4px 0;
    background: linear-gradient(#ffc247 42%, transparent 0 58%, #e8638b 0);
  }
}

.watch-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 5px;
  width: 168px;
  height: 180px;
  padding: 8px;
  border: 9px solid #5b7fe5;
  border-radius: 46px;
  background: #14111d;
  color: #c9c3dc;
  font-size: 12px;
  line-height: 16px;
  text-align: center;

  strong {
    color: white;
    font-size: 40px;
    letter-spacing: -0.02em;
    line-height: 44px;
  }

  b {
    color: white;
  }

  span {
    display: flex;
    align-items: center;
    gap: 4px;
  }

  svg {
    color: #62d9ac;
  }

  mark {
    padding: 1px 8px;
    border-radius: 9px;
    background: #c81e1e;
    color: white;
    font-weight: 600;
  }

  q {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    quotes: none;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }
}

.qr-code {
  width: 118px;
  padding: 8px;
  border-radius: 12px;
  background: white;
  overflow: visible;
}

.ringing {
  animation: swing 160ms infinite alternate ease-in-out;
}

@keyframes swing {
  from {
    rotate: -14deg;
  }

  to {
    rotate: 14deg;
  }
}

.watch-keys {
  display: grid;
  flex: 1;
  gap: 8px;

  button {
    display: flex;
    align-items: center;
    gap: 8px;
    height: 42px;
    padding-left: 12px;
    border-radius: 14px;
    font-weight: 600;
    touch-action: none;
  }

  small {
    font-size: 11px;
    line-height: 14px;
    text-align: center;
  }

  span {
    user-select: all;
  }
}

.call-key {
  background: var(--success-tint);
  color: var(--success);
}

.voice-key {
  background: var(--info-tint);
  color: var(--info);
}

.sos-key {
  background: var(--danger-tint) linear-gradient(rgb(200 30 30 / 35%) 0 0)
    left / 0 no-repeat;
  color: var(--danger);

  &:enabled:active {
    animation: fill-key 800ms linear forwards;
  }
}

@keyframes fill-key {
  to {
    background-size: 100%;
  }
}
