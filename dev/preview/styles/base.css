:root {
  color-scheme: light dark;
  --page: light-dark(#ebe9f4, #0f0d17);
  --surface: light-dark(#ffffff, #221e30);
  --raised: light-dark(#ffffff, #494263);
  --inset: light-dark(#f6f4f9, #2e2940);
  --border: light-dark(#eae6f0, #383250);
  --track: light-dark(#d6d1e2, #494263);
  --text: light-dark(#221b33, #f4f1fa);
  --secondary-text: light-dark(#655f78, #aba5bf);
  --primary: #c72f73;
  --primary-text: light-dark(#ba2768, #ff8fb8);
  --primary-tint: light-dark(#fdebf2, #42223a);
  --info: light-dark(#3f63d2, #9db6ff);
  --info-tint: light-dark(#e9effe, #272f52);
  --success: light-dark(#0b7a56, #62d9ac);
  --success-tint: light-dark(#dff5eb, #1b3a35);
  --danger: light-dark(#c81e1e, #ff8a80);
  --danger-tint: light-dark(#fde8e6, #472227);
  --scrim: rgb(20 14 33 / 50%);
  --card-shadow: 0 4px 18px rgb(110 40 90 / 8%);
}

* {
  /* Overrides the system font stack that react-native-web sets on each text element. */
  font-family: Inter, sans-serif !important;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

body {
  background: var(--page);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that SafeAreaProvider measures them with. */
body > [style*='safe-area-inset-top'] {
  padding: 50px 0 30px !important;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring. */
:focus:not(.panel button, .panel a) {
  outline: none;
}

.preview-ui {
  color: var(--text);
  font-size: 13px;
  line-height: 18px;
}

:where(.preview-ui) {
  &,
  * {
    box-sizing: border-box;
  }

  :where(button, select, input, fieldset, ul, h2) {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  :where(button, select) {
    cursor: pointer;
    user-select: none;
  }

  button:active {
    opacity: 0.8;
  }

  button:disabled {
    cursor: default;
    opacity: 0.35;
  }

  :where(small) {
    color: var(--secondary-text);
    font-size: 12px;
  }

  :where(strong, b) {
    font-weight: 600;
  }

  svg {
    flex: none;
  }
}

.wide-layout {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  height: 100%;
  padding-left: 28px;

  #panel {
    flex: 0 1 780px;
    box-sizing: border-box;
    height: min(100%, 900px);
    padding: 16px;
    overflow-y: auto;
  }
}

.phone-frame {
  flex: none;
  width: calc(390px * var(--phone-scale));
  height: calc(844px * var(--phone-scale));
  overflow: clip;
  border: 10px solid #16121f;
  border-radius: calc(48px * var(--phone-scale) + 10px);
  box-shadow:
    0 0 0 2px #494263,
    0 12px 40px rgb(34 27 51 / 25%);

  iframe {
    width: 390px;
    height: 844px;
    border: 0;
    scale: var(--phone-scale);
    transform-origin: 0 0;
  }
}
