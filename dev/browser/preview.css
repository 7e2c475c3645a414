/* Gives the browser's versions of native controls the phone's proportions. */

body {
  background: #06111c;
  color-scheme: dark;
}

* {
  scrollbar-width: none;
}

/* The switch is a track, a thumb and an input, in that order. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
  transition: left 0.15s;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* A long header title stops short of the back arrow. */
div:has(> [aria-label$='back']) + div {
  max-width: calc(100vw - 120px) !important;
}

/* The system text size. font-scale.ts sets the variables. */
[data-scaled-text] {
  font-size: calc(var(--font-size) * var(--fit-ratio, 1)) !important;
  line-height: var(--line-height) !important;
}
