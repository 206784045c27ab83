@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/inter.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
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
  background: url('/icon.svg') center / 72px no-repeat;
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

.icon {
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

textarea {
  field-sizing: content;
}

/* Drawn inside the control, where a scrolling row can't clip it. */
:focus-visible {
  outline-offset: -1px;
}

/*
 * React Native's defaults, for the elements that the app draws without react-native-web. They have
 * no specificity, so that any style overrides them.
 */
:where(.view, .text) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid black;
  background-color: transparent;
}

:where(.view) {
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  z-index: 0;
}

:where(.scroller) {
  flex: 1 1 auto;
  overflow: hidden auto;
}

:where(.sideways) {
  flex-direction: row;
}

:where(.scroller.sideways) {
  overflow: auto hidden;
}

.no-scrollbar {
  scrollbar-width: none;
}

.no-scrollbar::-webkit-scrollbar {
  display: none;
}

.box-none {
  pointer-events: none;
}

:where(.box-none > *) {
  pointer-events: auto;
}

:where(.text) {
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.some-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}

.list {
  flex: 1;
  overflow: hidden auto;
  /* A list doesn't follow a row to its new place, which would hide what is added above it. */
  overflow-anchor: none;
}

.button {
  cursor: pointer;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

.button:active {
  opacity: 0.6;
}

.button:disabled {
  opacity: 0.4;
  cursor: default;
}
