@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  /* A swipe on the card must never become the browser's swipe back. */
  overscroll-behavior: none;
  color-scheme: light dark;
  background: #f7f5f0;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #141416;
  }
}

#root {
  display: flex;
}

/* A first visit on a slow connection shows the icon until the script has come. */
.first-visit #root:empty {
  background: url('icon.svg') center / 72px no-repeat;
  animation: appear 0.3s 0.5s backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

.scenes,
.scene {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.scenes {
  position: relative;
  flex: 1;
  overflow: hidden;
}

.scene {
  position: absolute;
  inset: 0;
}

/*
 * A tab or screen that is behind another one is neither painted nor found by a search. It stays
 * laid out: a list whose rows measure nothing would draw every one of them.
 */
.scene[inert] {
  visibility: hidden;
  content-visibility: hidden;
}

/* As on a phone, an icon keeps its size and a note's field grows with its text. */
svg {
  flex-shrink: 0;
}

textarea {
  field-sizing: content;
}

/* Drawn inside the control, where a scrolling row can't clip it. */
:focus-visible {
  outline-offset: -1px;
}
