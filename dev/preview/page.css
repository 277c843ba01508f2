@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-Medium;
  src: url('../../assets/fonts/NotoSans-Medium.ttf');
}
@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../assets/fonts/NotoSans-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/*
 * A hidden screen keeps its size and takes no space from its siblings, as on a phone.
 * A list of zero-height rows would render them all.
 */
[style*='display: none'][aria-hidden='true'],
[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  position: absolute;
  inset: 0;
  visibility: hidden;
}
[style*='display: none'] * {
  visibility: hidden !important;
}
