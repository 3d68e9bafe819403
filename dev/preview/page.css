html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font:
    15px/1.4 Manrope-Medium,
    system-ui,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
  background: #fff;
}

#phone * {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
#phone textarea {
  field-sizing: content;
}

#phone > .notice {
  margin: auto;
  padding: 32px;
  text-align: center;
}

#outside {
  position: fixed;
  inset: 8px 8px auto;
  max-height: 30vh;
  padding: 12px 16px;
  overflow: hidden;
  border-radius: 12px;
  background: #1e293b;
  color: #fff;
  font-size: 13px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  pointer-events: none;
}

#outside::before {
  content: attr(data-text);
}

#outside::first-line {
  font-family: Manrope-Bold, system-ui, sans-serif;
}

.picker,
#phone select,
dialog button {
  box-sizing: border-box;
  min-height: 48px;
  margin: 4px;
  padding: 0 16px;
  border: 1px solid #8492a5;
  border-radius: 12px;
  background: #fff;
  font: inherit;
}

dialog {
  border: 0;
  border-radius: 24px;
  text-align: center;
}

@media (min-width: 600px) {
  body {
    display: grid;
    place-items: center;
    background: #e2e8f0;
  }

  #phone {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 10px #020617,
      0 24px 64px #0f172a66;
  }

  #outside {
    inset: 16px 16px auto auto;
    width: 300px;
    max-height: 80vh;
  }
}
