/* Makes a browser window behave as a phone's screen. */

:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

.phone {
  isolation: isolate;
}

.phone * {
  scrollbar-width: none;
}

input,
textarea,
select {
  outline: none;
}

select {
  border: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* expo-camera mirrors a webcam, and a phone does not mirror its back camera. */
video {
  transform: none !important;
}

/* CSS cannot set env(safe-area-inset-*), so this sets the element that measures them. */
[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* The status bar's clock and the home indicator. */
.phone::before,
.phone::after {
  position: fixed;
  z-index: 1;
  mix-blend-mode: difference;
  pointer-events: none;
}

.phone::before {
  content: '9:41' / '';
  top: 0;
  left: 9%;
  color: white;
  font:
    min(16px, var(--top-inset) * 0.6) / var(--top-inset) HostGrotesk_600SemiBold,
    sans-serif;
}

.phone::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--bottom-inset));
  border-radius: 3px;
  background: white;
}
