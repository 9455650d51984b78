.system-overlay > * {
  position: fixed;
  /* Above react-native-web's Modal, which uses 9999. */
  z-index: 10002;
}

.system-glyph {
  top: 19px;
  height: 20px;
  backdrop-filter: grayscale(1) brightness(1.3) invert(1) contrast(100)
    contrast(0.82) brightness(1.1);
  mask-size: 100% 100%;
  pointer-events: none;
}

.status-clock {
  left: 40px;
  width: 60px;
}

.status-network {
  right: 58px;
  width: 44px;
  mask-image: url('/status-network.svg');

  &[data-airplane-mode='true'] {
    mask-image: url('/status-airplane.svg');
  }
}

.status-battery {
  right: 28px;
  width: 26px;
  mask-image: url('/status-battery.svg');
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}

.notification-banner {
  inset: 50px 10px auto;
  display: flex;
  gap: 10px;
  padding: 13px 14px;
  border-radius: 22px;
  background: light-dark(rgb(250 249 252 / 94%), rgb(56 50 80 / 94%));
  backdrop-filter: blur(20px);
  box-shadow: 0 8px 32px rgb(20 14 33 / 28%);
  font-size: 14px;
  line-height: 19px;
  text-align: left;
  overflow-wrap: anywhere;
  animation: slide-down 250ms ease-out;

  img {
    align-self: center;
    width: 38px;
    height: 38px;
    padding: 5px;
    border-radius: 9px;
    background: #fdebf2;
  }

  span {
    display: grid;
    flex: 1;
  }
}

@keyframes slide-down {
  from {
    translate: 0 -140px;
  }
}

.permission-prompt {
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--scrim);
  font-size: 16px;
  line-height: 22px;

  > div {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 18px 8px;
    width: 290px;
    padding: 22px 16px 16px;
    border-radius: 28px;
    background: var(--surface);
    text-align: center;
  }

  strong {
    grid-column: span 2;
  }

  button {
    height: 46px;
    border-radius: 23px;
    background: var(--info-tint);
    color: var(--info);
    font-weight: 600;
  }
}
